import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { listen, stopListening } from '@linnet/server/process/listen';
import { retry } from 'es-toolkit';

/** Expo would offer another port, which the API does not know to allow. */
export async function requireFreeWebPort(port: number): Promise<void> {
  // macOS and Windows let one program have a port on loopback while another has it everywhere else.
  for (const host of ['0.0.0.0', '127.0.0.1']) {
    const probe = createServer();
    await listen(probe, host, port, 'WEB_');
    await stopListening(probe);
  }
}

interface Expo {
  url: string;
  ready: Promise<unknown>;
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
    ready: retry(() => fetch(`${url}/status`), { delay: 250 }),
    exitCode: once(expo, 'exit').then(() => expo.exitCode ?? 0),
    stop,
  };
}
