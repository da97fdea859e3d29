import { userInfo } from 'node:os';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { StartError } from '../process/StartError';

// Every bigint here is a time or a count, well inside what a number holds exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectionConfig(databaseUrl: string): pg.ClientConfig {
  // For an address without a user, pg falls back on $USER, which may be unset.
  if (!databaseUrl.includes('@')) pg.defaults.user ??= userInfo().username;
  return {
    connectionString: databaseUrl,
    application_name: 'linnet',
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  };
}

/** Runs `work` on a connection of its own, at start-up. */
export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client(connectionConfig(databaseUrl)).on('error', noop);
    await client.connect();
    return await work(client);
  } catch (cause) {
    if (cause instanceof StartError) throw cause;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartError(
      `The database cannot be used (${message || code}): check that PostgreSQL is running and that DATABASE_URL has the right address, user and password`,
      { cause },
    );
  } finally {
    await client?.end();
  }
}
