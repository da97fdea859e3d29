import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import { StartError } from '../process/StartError';
import { withConnection } from './connection';

// Found through the package, since the compiled server sits at another depth than this file.
const manifest = createRequire(import.meta.url).resolve('@linnet/server/package.json');
const migrationsDir = join(manifest, '../migrations');

export function migrate(databaseUrl: string): Promise<void> {
  return withConnection(databaseUrl, async (client) => {
    await refuseNewerDatabase(client);
    await runner({
      dbClient: client,
      dir: migrationsDir,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: noop,
    });
  });
}

async function refuseNewerDatabase(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(`select where to_regclass('migrations') is not null`);
  if (!rowCount) return;
  const known = await readdir(migrationsDir);
  const { rows } = await client.query<{ name: string }>('select name from migrations');
  const unknown = rows.find(({ name }) => !known.includes(`${name}.sql`));
  if (unknown) {
    throw new StartError(
      `The database was made by a newer release of Linnet (migration ${unknown.name}): run that release, or restore a backup`,
    );
  }
}
