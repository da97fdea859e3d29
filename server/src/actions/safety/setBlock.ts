import { Refusal } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { findAcquaintances } from '../chats/acquaintances';
import { requirePeople } from '../users/holdPeople';
import { announceUser } from '../users/userRecords';

export async function setBlock(
  { db }: Context,
  uid: string,
  otherId: string,
  blocked: boolean,
): Promise<void> {
  if (otherId === uid) throw new Refusal('bad_input', "You can't block yourself");
  await db.transaction(async (tx) => {
    await requirePeople(tx, [uid, otherId]);
    const [changed] = await tx.query(
      blocked
        ? sql`insert into blocks values (${uid}, ${otherId}) on conflict do nothing returning uid`
        : sql`delete from blocks where uid = ${uid} and blocked_id = ${otherId} returning uid`,
    );
    // Otherwise their devices would go on showing the presence that they last heard of.
    if (changed && (await findAcquaintances(tx, uid)).includes(otherId)) {
      await announceUser(tx, uid, [otherId]);
    }
  });
}
