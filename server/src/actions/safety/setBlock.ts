import { Refusal } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import type { Transaction } from '../../db/transaction';
import { findAcquaintances } from '../chats/acquaintances';
import { holdPresence } from '../presence/recordConnections';
import { requirePeople } from '../users/holdPeople';
import { announceUser } from '../users/userRecords';

export async function setBlock(
  { db }: Context,
  uid: string,
  otherId: string,
  blocked: boolean,
): Promise<void> {
  if (otherId === uid) throw new Refusal('bad_input', "You can't block yourself");
  const pair = [uid, otherId];
  await db.transaction(async (tx) => {
    // Locked for writing from the start, or two people blocking each other would deadlock.
    tx.write(sql`select from users where uid = any(${pair}) order by uid for no key update`);
    await requirePeople(tx, pair);
    const [changed] = await tx.query(
      blocked
        ? sql`insert into blocks values (${uid}, ${otherId}) on conflict do nothing returning uid`
        : sql`delete from blocks where uid = ${uid} and blocked_id = ${otherId} returning uid`,
    );
    if (changed) await reannounce(tx, uid, otherId);
  });
}

/** A newer copy of the person replaces whatever presence the other's devices last heard of. */
async function reannounce(tx: Transaction, uid: string, otherId: string): Promise<void> {
  holdPresence(tx, [uid]);
  tx.write(sql`update users set changed_at = changed_at + 1 where uid = ${uid}`);
  if ((await findAcquaintances(tx, uid)).includes(otherId)) await announceUser(tx, uid, [otherId]);
}
