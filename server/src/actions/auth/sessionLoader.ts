import DataLoader from 'dataloader';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/query';

interface LiveSession {
  id: string;
  username: string | null;
}

export type SessionLoader = DataLoader<string, LiveSession | undefined>;

/** Calls that arrive in one turn of the event loop share a query. Nothing is remembered. */
export function createSessionLoader(db: Queryable): SessionLoader {
  async function load(ids: readonly string[]): Promise<(LiveSession | undefined)[]> {
    const found = await db.query<LiveSession>(sql`
      select id, (select username from username_index where uid = sessions.uid)
      from sessions where id = any(${ids})`);
    const byId = new Map(found.map((session) => [session.id, session]));
    return ids.map((id) => byId.get(id));
  }
  return new DataLoader(load, { cache: false, batchScheduleFn: (run) => setImmediate(run) });
}
