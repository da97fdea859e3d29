import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { listen, stopListening } from '@linnet/server/process/listen';
import { noop, retry } from 'es-toolkit';

/** Expo would offer another port, which the API does not know to allow. */
export async function requireFreeWebPort(port: number): Promise<void> {
  // macOS and Windows let one program have a port on loopback while another has it everywhere else.
  for (const host of ['0.0.0.0', '127.0.0.1']) {
    const probe = createServer();
    await listen(probe, host, port, 'WEB_');
    await stopListening(probe);
  }
}

/** Metro bundles on first request. Asking now spares the first visitor a minute of blank page. */
async function bundleWebApp(url: string): Promise<void> {
  const page = await retry(async () => (await fetch(url)).text(), { delay: 250 });
  const script = /<script src="(.+?)"/.exec(page)?.[1];
  // Expo itself reports a bundle that fails.
  if (script) await fetch(url + script, { method: 'HEAD' }).catch(noop);
}

interface Expo {
  url: string;
  ready: Promise<void>;
  exitCode: Promise<number>;
  stop(): void;
}

/** Expo gets the terminal, for its QR code and its keys. */
export function startExpo(port: number, apiPort: string): Expo {
  const url = `http://localhost:${port}`;
  const expo = spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', '--port', String(port)],
    {
      cwd: join(import.meta.dirname, '..'),
      stdio: 'inherit',
      env: {
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...process.env,
        EXPO_PUBLIC_API_PORT: apiPort,
      },
    },
  );
  const stop = (): void => void expo.kill();
  process.once('exit', stop);
  return {
    url,
    ready: bundleWebApp(url),
    exitCode: once(expo, 'exit').then(() => expo.exitCode ?? 0),
    stop,
  };
}
