import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  DEFAULT_DATABASE_URL,
  dropDatabase,
  ensureDatabase,
  siblingDatabase,
} from '@linnet/dev/server/databases';
import { withConnection } from '@linnet/server/db/connection';
import { readEnvironment } from '@linnet/server/settings';
import type { QueryResultRow } from 'pg';

/** A database and a media folder of a test's own. */
export interface TestStorage {
  databaseUrl: string;
  mediaDir: string;
  query(text: string, values?: unknown[]): Promise<QueryResultRow[]>;
  remove(): Promise<void>;
}

export async function createTestStorage(): Promise<TestStorage> {
  const serverUrl = readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const databaseUrl = siblingDatabase(serverUrl, `linnet_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl);
  const mediaDir = await mkdtemp(join(tmpdir(), 'linnet-media-'));
  return {
    databaseUrl,
    mediaDir,
    query: async (text, values) =>
      (await withConnection(databaseUrl, (client) => client.query(text, values))).rows,
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(mediaDir, { recursive: true });
    },
  };
}
