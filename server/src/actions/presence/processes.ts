import sql, { type Sql } from 'sql-template-tag';
import type { Context } from '../../context';
import { recordConnections } from './recordConnections';

export const HEARTBEAT_INTERVAL = 5000;

/** Returns false if the process was not listed: it is new, or others have given it up for dead. */
export async function recordHeartbeat(
  { db }: Pick<Context, 'db'>,
  processId: string,
): Promise<boolean> {
  const [listed] = await db.query(
    sql`update processes set heartbeat_at = now() where id = ${processId} returning id`,
  );
  if (!listed)
    await db.query(sql`insert into processes values (${processId}) on conflict do nothing`);
  return listed !== undefined;
}

export function retireSilentProcesses(context: Context): Promise<void> {
  return retire(context, sql`heartbeat_at < now() - interval '20 seconds'`);
}

export async function retireProcess(context: Context, processId: string): Promise<void> {
  await recordHeartbeat(context, processId);
  await retire(context, sql`id = ${processId}`);
}

/** The people of a retired process were last seen at its last heartbeat. */
async function retire(context: Context, which: Sql): Promise<void> {
  const found = await context.db.transaction(async (tx) => {
    const [dead] = await tx.query<{ id: string; heartbeat: Date }>(sql`
      select id, heartbeat_at as heartbeat from processes where ${which}
      limit 1 for update skip locked`);
    if (!dead) return false;
    const people = await tx.query<{ uid: string }>(
      sql`select uid from connections where process_id = ${dead.id}`,
    );
    const at = dead.heartbeat.getTime();
    await recordConnections(
      tx,
      dead.id,
      people.map(({ uid }) => ({ uid, connected: false, at })),
    );
    tx.write(sql`delete from processes where id = ${dead.id}`);
    return true;
  });
  if (found) await retire(context, which);
}
