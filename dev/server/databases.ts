import { withConnection } from '@linnet/server/db/connection';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/linnet_dev';

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same server. */
export function siblingDatabase(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

async function administer(
  databaseUrl: string,
  statement: (quotedName: string) => string,
): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  await withConnection(siblingDatabase(databaseUrl, 'postgres'), (client) =>
    client.query(statement(name)),
  );
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await withConnection(databaseUrl, (client) => client.query('select'));
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError && cause.code === NO_SUCH_DATABASE)) throw error;
    await administer(
      databaseUrl,
      (name) => `create database ${name} template template0 encoding 'UTF8'`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administer(databaseUrl, (name) => `drop database if exists ${name} with (force)`);
}
