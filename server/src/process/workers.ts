import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createLog } from '../log';
import type { Settings } from '../settings';
import { localUrl, type Running } from './listen';
import { StartError } from './StartError';

const RESTART_DELAY = 500;

/** Runs `entry` in several processes that share one port, and replaces any that dies. */
export async function startWorkers(entry: string, settings: Settings): Promise<Running> {
  const log = createLog(settings.LOG_LEVEL);
  const workers = new Set<Worker>();
  let closing = false;
  cluster.setupPrimary({ exec: entry, args: [] });

  /** Resolves to the port once the worker listens. */
  function fork(): Promise<number> {
    const worker = cluster.fork();
    workers.add(worker);
    return new Promise((resolve, reject) => {
      let cause = 'A server process ended before it could listen';
      worker.on(
        'message',
        ({ startError }: { startError?: string }) => (cause = startError ?? cause),
      );
      worker.on('error', (error) => log.warn({ err: error }, 'Lost touch with a server process'));
      worker.once('exit', () => {
        workers.delete(worker);
        reject(new StartError(cause));
      });
      worker.once('listening', ({ port }) => {
        worker.once('exit', () => void replace());
        resolve(port);
      });
    });
  }

  async function replace(cause: string = 'A server process ended'): Promise<void> {
    await sleep(RESTART_DELAY);
    if (closing) return;
    log.warn(`${cause}; starting another`);
    await fork().catch((error: Error) => void replace(error.message));
  }

  async function close(): Promise<void> {
    closing = true;
    for (const worker of workers) worker.process.kill('SIGTERM');
    await Promise.all([...workers].map((worker) => once(worker.process, 'exit')));
  }

  try {
    const [port] = await Promise.all(Array.from({ length: settings.WORKERS }, fork));
    return { url: localUrl(settings.HOST, port!), close };
  } catch (error) {
    await close();
    throw error;
  }
}
