import cluster from 'node:cluster';
import { once } from 'es-toolkit';
import type { Running } from './listen';
import { StartError } from './StartError';

/** An entry point's frame: a failed start is one line, and a signal lets the work in hand finish. */
export function runUntilStopped(start: () => Promise<Pick<Running, 'close'>>): void {
  start().then((running) => {
    const stop = once(() => void running.close().then(() => process.exit(0)));
    process.on('SIGTERM', stop).on('SIGINT', stop);
  }, exitWithCause);
}

export function exitWithCause(error: unknown): void {
  if (cluster.worker && error instanceof StartError) {
    // The primary prints it, once for all its workers.
    cluster.worker.send({ startError: error.message }, () => process.exit(1));
  } else {
    console.error(error instanceof StartError ? error.message : error);
    process.exit(1);
  }
}
