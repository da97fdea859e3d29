import { Refusal } from '@linnet/protocol';
import sql from 'sql-template-tag';
import { lockModeSql, type LockMode } from '../../db/lockMode';
import type { Transaction } from '../../db/transaction';
import { signInAgain } from '../../tokens';

// A transaction holds people, then their presence, then chats. With one order there is no deadlock.

export function noSuchPerson(): Refusal {
  return new Refusal('not_found', 'That person is not on Linnet');
}

/** Keeps other people from being deleted until the commit. Returns those who can be reached. */
export async function holdPeople(
  tx: Transaction,
  uids: string[],
  mode: LockMode,
): Promise<Set<string>> {
  const reachable = await tx.query<{ uid: string }>(sql`
    select uid from users
    where uid = any(${uids}) and not deleted
      and exists (select from username_index where uid = users.uid)
    order by uid for share ${lockModeSql(mode)}`);
  return new Set(reachable.map(({ uid }) => uid));
}

export async function requirePeople(tx: Transaction, uids: string[]): Promise<void> {
  const reachable = await holdPeople(tx, uids, 'wait');
  if (!uids.every((uid) => reachable.has(uid))) throw noSuchPerson();
}

/** Makes changes to one account take turns, its deletion included. */
export async function holdAccount(
  tx: Transaction,
  uid: string,
): Promise<{ photoUrl: string | null }> {
  const [account] = await tx.query<{ photoUrl: string | null }>(sql`
    select photo_url as "photoUrl" from users where uid = ${uid} and not deleted for no key update`);
  if (!account) throw signInAgain();
  return account;
}
