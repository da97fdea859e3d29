import { join } from 'node:path';
import { launch } from '@linnet/server/process/launch';
import type { Running } from '@linnet/server/process/listen';
import type { ServerParts } from '@linnet/server/server';
import {
  parseSettings,
  readEnvironment,
  serverSettings,
  type Settings,
} from '@linnet/server/settings';
import { DEFAULT_DATABASE_URL, ensureDatabase } from './databases';
import { fakeVerifier } from './fakeVerifier';

const defaults = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  // Anyone who reaches the dev API can sign in as anyone.
  HOST: '127.0.0.1',
  WEB_PORT: '8081',
  MEDIA_DIR: join(import.meta.dirname, '../../.data/dev-media'),
  WORKERS: '1',
  TOKEN_SECRET: 'a secret for development, and for nothing else',
  LOG_LEVEL: 'warn',
};

export type DevSettings = Settings & { WEB_PORT: number };

export function readDevSettings(): DevSettings {
  const schema = serverSettings.extend({ WEB_PORT: serverSettings.shape.PORT });
  return parseSettings(schema, { ...defaults, ...readEnvironment() });
}

/** The real server's parts, with the stand-in for Google, on a database that now exists. */
export async function prepareDevParts(settings: DevSettings): Promise<ServerParts> {
  await ensureDatabase(settings.DATABASE_URL);
  // A phone's browser reaches the app by this machine's address on the network.
  const appOrigins = [new RegExp(`^http://(localhost|[\\d.]+):${settings.WEB_PORT}$`)];
  return { settings, verifyGoogleToken: fakeVerifier, appOrigins };
}

export async function startDevServer(settings: DevSettings = readDevSettings()): Promise<Running> {
  return launch(join(import.meta.dirname, 'worker.ts'), await prepareDevParts(settings));
}
