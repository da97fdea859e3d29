import sql, { empty, type Sql } from 'sql-template-tag';

/** With `skip`, a row that another transaction holds is left out, as if it were missing. */
export type LockMode = 'wait' | 'skip';

/** The end of a locking clause. */
export function lockModeSql(mode: LockMode): Sql {
  return mode === 'skip' ? sql`skip locked` : empty;
}
