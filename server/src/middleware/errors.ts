import { limits, Refusal } from '@linnet/protocol';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { toRefusal } from '../refusals';

function nothingHere(): Refusal {
  return new Refusal('not_found', 'There is nothing at this address');
}

export function refuseUnknownPath(): never {
  throw nothingHere();
}

/** Express and its middleware report a client's fault as an error with a 4xx `status`. */
function fromHttpError(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { status = 500 } = error as { status?: number };
  if (status === 404) return nothingHere();
  if (status === 413) {
    return new Refusal('too_large', `A request can be at most ${limits.payloadBytes / 1000} kB`);
  }
  return status < 500 ? new Refusal('bad_input', "The request can't be read") : undefined;
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  // Express tells an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const refusal = fromHttpError(error) ?? toRefusal(error, log);
    if (response.headersSent) response.destroy();
    else
      response
        .status(refusal.status)
        .set('Cache-Control', 'no-store')
        .type('json')
        .send(refusal.body);
  };
}
