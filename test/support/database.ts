import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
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
  /** The tables (dumped as XML), and the media folder, that hold any of these texts, in any case. */
  search(texts: string[]): Promise<string[]>;
  remove(): Promise<void>;
}

export async function createTestStorage(): Promise<TestStorage> {
  const serverUrl = readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const databaseUrl = siblingDatabase(serverUrl, `linnet_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl);
  const mediaDir = await mkdtemp(join(tmpdir(), 'linnet-media-'));

  const query: TestStorage['query'] = async (text, values) =>
    (await withConnection(databaseUrl, (client) => client.query(text, values))).rows;

  async function search(texts: string[]): Promise<string[]> {
    const tables = await query(`
      select tablename as place, table_to_xml(tablename::text::regclass, false, false, '')::text as content
      from pg_tables where schemaname = 'public' order by tablename`);
    const files = (await readdir(mediaDir)).map((file) => `/media/${file}`);
    return [...tables, { place: 'the media folder', content: files.join() }]
      .filter(({ content }) =>
        texts.some((text) => content.toLowerCase().includes(text.toLowerCase())),
      )
      .map(({ place }) => place);
  }

  return {
    databaseUrl,
    mediaDir,
    query,
    search,
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(mediaDir, { recursive: true });
    },
  };
}
