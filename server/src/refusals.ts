import { Refusal } from '@linnet/protocol';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { DatabaseUnavailable } from './db/query';

export function unavailable(): Refusal {
  return new Refusal('unavailable', 'Linnet is unavailable right now. Try again in a moment.');
}

/** A lost database is logged once, by the listener, and not for each call that it fails. */
export function logUnexpected(error: unknown, log: Logger): void {
  if (!(error instanceof DatabaseUnavailable)) log.error({ err: error }, 'Unexpected error');
}

/** Whatever went wrong, the caller gets an answer in the contract's shape. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  logUnexpected(error, log);
  return unavailable();
}

export function parse<Parsed>(schema: z.ZodType<Parsed>, input: unknown): Parsed {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // Options make zod three times slower, so only a fault pays for its wording.
  const { error } = schema.safeParse(input, { error: nameTheField });
  throw new Refusal('bad_input', error!.issues[0]!.message);
}

/** For the faults that a schema has no sentence of its own for. */
function nameTheField({ path = [] }: { path?: PropertyKey[] }): string {
  return `${path.length > 0 ? `“${String(path[0])}”` : 'The request'} is missing or not valid`;
}
