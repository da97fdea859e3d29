import { access, constants, mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { createSessionLoader, type SessionLoader } from './actions/auth/sessionLoader';
import { openDatabase, type Database } from './db/database';
import { migrate } from './db/migrate';
import { createLog } from './log';
import { StartError } from './process/StartError';
import type { Settings } from './settings';
import { createTokenMint, type TokenMint } from './tokens';

/** What every action works with. */
export interface Context {
  db: Database;
  log: Logger;
  tokens: TokenMint;
  sessions: SessionLoader;
  mediaDir: string;
}

export async function openContext(settings: Settings): Promise<Context> {
  await prepareMediaDir(settings.MEDIA_DIR);
  await migrate(settings.DATABASE_URL);
  const log = createLog(settings.LOG_LEVEL);
  const db = openDatabase(settings.DATABASE_URL, log);
  return {
    db,
    log,
    tokens: createTokenMint(settings.TOKEN_SECRET),
    sessions: createSessionLoader(db),
    mediaDir: settings.MEDIA_DIR,
  };
}

async function prepareMediaDir(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch {
    throw new StartError(`MEDIA_DIR must be a folder that the server can write to, not ${folder}`);
  }
}
