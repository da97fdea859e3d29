import sql, { type Sql } from 'sql-template-tag';
import type { Context } from '../../context';
import type { Transaction } from '../../db/transaction';
import { publish } from '../notices';

const IDLE_SESSION_LIFETIME = 365 * 24 * 60 * 60 * 1000;

/** Ends the sessions' tokens and sockets. */
export async function endSessions(tx: Transaction, which: Sql): Promise<void> {
  const ended = await tx.query<{ uid: string; id: string }>(
    sql`delete from sessions where ${which} returning uid, id`,
  );
  for (const { uid, id } of ended) publish(tx, { kind: 'signOut', to: [uid], sessionId: id });
}

export function signOut({ db }: Context, sessionId: string): Promise<void> {
  return db.transaction((tx) => endSessions(tx, sql`id = ${sessionId}`));
}

export function signOutIdleDevices({ db }: Context): Promise<void> {
  return db.transaction((tx) =>
    endSessions(tx, sql`refreshed_at < ${tx.now - IDLE_SESSION_LIFETIME}`),
  );
}
