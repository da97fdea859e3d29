import { Refusal, refusalSchema, type RefusalCode } from '@linnet/protocol';

/** The call never left the device, or the link went before its answer came. */
export class Offline extends Error {
  constructor() {
    super("You're offline. Connect and try again.");
    this.name = 'Offline';
  }
}

/** A timeout, or an answer that is not our server's, counts as the server being unavailable. */
export function noAnswer(): Refusal {
  return new Refusal('unavailable', "Can't reach Linnet. Try again.");
}

export function refusalIn(answer: unknown): Refusal | undefined {
  const { data } = refusalSchema.safeParse(answer);
  return data && new Refusal(data.code, data.error);
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof Refusal && error.code === code;
}

/** A short sentence for a person, whatever went wrong. */
export function errorText(error: unknown): string {
  return error instanceof Refusal || error instanceof Offline
    ? error.message
    : 'Something went wrong. Try again.';
}

const PASSING: RefusalCode[] = ['unavailable', 'too_fast', 'bad_token'];

/** Whether asking again would only get the same "no". */
export function isDefinite(error: unknown): boolean {
  return error instanceof Refusal && !PASSING.includes(error.code);
}
