import { Refusal, type UsernameReply } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import type { Queryable } from '../../db/query';
import type { Transaction } from '../../db/transaction';

export async function findUsernameOwner(db: Queryable, username: string): Promise<string | null> {
  const [owner] = await db.query<{ uid: string }>(
    sql`select uid from username_index where username = ${username}`,
  );
  return owner?.uid ?? null;
}

export async function checkUsername(
  { db }: Context,
  uid: string,
  username: string,
): Promise<UsernameReply> {
  const ownerId = await findUsernameOwner(db, username);
  return { available: ownerId === null || ownerId === uid };
}

export async function claimUsername(tx: Transaction, uid: string, username: string): Promise<void> {
  tx.write(
    sql`insert into username_index values (${username}, ${uid}) on conflict (username) do nothing`,
  );
  if ((await findUsernameOwner(tx, username)) !== uid)
    throw new Refusal('conflict', 'Username taken');
  tx.write(sql`delete from username_index where uid = ${uid} and username <> ${username}`);
}
