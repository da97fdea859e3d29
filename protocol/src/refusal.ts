import { z } from 'zod';

export const refusalSchema = z.object({
  error: z.string(),
  code: z.enum([
    'bad_input',
    'bad_token',
    'forbidden',
    'not_found',
    'conflict',
    'too_large',
    'too_fast',
    'unavailable',
  ]),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
export type RefusalCode = RefusalBody['code'];

const statuses: Record<RefusalCode, number> = {
  bad_input: 400,
  bad_token: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  too_fast: 429,
  unavailable: 503,
};

/** The server's "no". Its message is a short sentence that the app can show as it is. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }

  get status(): number {
    return statuses[this.code];
  }

  get body(): RefusalBody {
    return { error: this.message, code: this.code };
  }
}
