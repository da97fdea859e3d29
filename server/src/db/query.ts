import { memoize } from 'es-toolkit';
import pg from 'pg';
import type { Sql } from 'sql-template-tag';

export interface Queryable {
  query<Row>(statement: Sql): Promise<Row[]>;
}

/** The database is out of reach or overloaded. The same call may work in a moment. */
export class DatabaseUnavailable extends Error {}

// Connection exception, insufficient resources, operator intervention.
const PASSING_FAULT = /^(08|53|57)/;

let preparedCount = 0;
const preparedName = memoize<(text: string) => string>(() => `statement_${preparedCount++}`);

export async function runQuery<Row>(client: pg.ClientBase, statement: Sql): Promise<Row[]> {
  const { text, values } = statement;
  try {
    const { rows } = await client.query({ name: preparedName(text), text, values });
    return rows as Row[];
  } catch (error) {
    if (error instanceof pg.DatabaseError && !PASSING_FAULT.test(error.code ?? '')) throw error;
    throw new DatabaseUnavailable((error as Error).message);
  }
}
