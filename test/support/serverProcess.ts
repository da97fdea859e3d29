import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { listen } from '@linnet/server/process/listen';
import { onTestFinished, vi } from 'vitest';
import type { TestStorage } from './database';
import { testEnvironment } from './server';

/** Runs one of the project's entry points, for the length of the current test at most. */
export function runEntry(entry: string, env: Record<string, string>, args: string[] = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', entry, ...args], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return ended;
  }
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { ended, stop, output: () => output };
}

/** The server as a process of its own, so that it can be killed. */
export async function startServerProcess(storage: TestStorage, env: Record<string, string> = {}) {
  const server = runEntry('dev/server/worker.ts', {
    ...testEnvironment(storage),
    LOG_LEVEL: 'info',
    ...env,
  });

  /** Resolves to the first `count` processes that have logged their address. */
  const listeners = (count: number) =>
    vi.waitFor(
      () => {
        const lines = [...server.output().matchAll(/"pid":(\d+).*"Listening on (.*)"/g)];
        if (lines.length < count)
          throw new Error(`The server is not listening: ${server.output()}`);
        return lines.map(([, pid, url]) => ({ pid: Number(pid), url }));
      },
      { timeout: 50_000 },
    );

  const [{ url }] = await listeners(Number(env.WORKERS ?? 1));
  return { ...server, url, listeners };
}

export async function freePort() {
  const holder = createServer();
  const { port } = new URL(await listen(holder, '127.0.0.1', 0));
  await once(holder.close(), 'close');
  return port;
}
