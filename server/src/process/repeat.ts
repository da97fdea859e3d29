import type { Logger } from 'pino';
import { logUnexpected } from '../refusals';

/** Runs a chore now and then at every interval, never twice at once. Resolves to how to stop it. */
export async function repeat(
  interval: number,
  log: Logger,
  chore: () => Promise<unknown>,
): Promise<() => Promise<void>> {
  let running: Promise<unknown> | undefined;
  function run(): void {
    running ??= chore()
      .catch((error: unknown) => logUnexpected(error, log))
      .finally(() => (running = undefined));
  }

  run();
  await running;
  const timer = setInterval(run, interval);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
