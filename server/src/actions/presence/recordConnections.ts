import type { PresenceUpdate } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Transaction } from '../../db/transaction';
import { emit } from '../notices';

/** Whether a person has a socket on one process, and since when. */
export interface ConnectionChange {
  uid: string;
  connected: boolean;
  at: number;
}

export function holdPresence(tx: Transaction, uids: string[]): void {
  tx.write(sql`select from presence where uid = any(${uids}) order by uid for update`);
}

/** A person is online while any process has them. Their direct chats' peers hear when that changes. */
export async function recordConnections(
  tx: Transaction,
  processId: string,
  changes: ConnectionChange[],
): Promise<void> {
  const uids = changes.map(({ uid }) => uid);
  const connectedIds = changes.filter(({ connected }) => connected).map(({ uid }) => uid);
  const times = JSON.stringify(Object.fromEntries(changes.map(({ uid, at }) => [uid, at])));

  // The process before its people, which is the order that retiring it takes too.
  tx.write(sql`select from processes where id = ${processId} for key share`);
  holdPresence(tx, uids);
  tx.write(sql`delete from connections where uid = any(${uids}) and process_id = ${processId}`);
  tx.write(sql`
    insert into connections select uid, ${processId} from presence where uid = any(${connectedIds})`);

  const flipped = await tx.query<PresenceUpdate & { audience: string[] }>(sql`
    update presence
    set online = not online,
      last_online_at = greatest((${times}::jsonb -> uid::text)::bigint, last_online_at + 1)
    where uid = any(${uids}) and online <> (select count(*) > 0 from connections where uid = presence.uid)
    returning uid, online, last_online_at as "lastOnlineAt", array(
      select peer.uid from members own
      join chats on id = own.chat_id and type = 'direct'
      join members peer on peer.chat_id = id and peer.uid <> own.uid
      where own.uid = presence.uid
      except select blocked_id from blocks where uid = presence.uid
    ) as audience`);
  for (const { audience, ...update } of flipped) emit(tx, audience, 'presence', update);
}
