import { DELETED_USER_NAME, type User } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/query';
import type { Transaction } from '../../db/transaction';
import { publish } from '../notices';

export interface UserRecord {
  profile: Omit<User, 'online' | 'lastOnlineAt'>;
  presence: Pick<User, 'online' | 'lastOnlineAt'> | null;
  /** Those of the viewers whom this person has blocked. */
  hiddenFrom: string[];
}

export function loadUserRecords(
  db: Queryable,
  uids: string[],
  viewerIds: string[],
): Promise<UserRecord[]> {
  return db.query<UserRecord>(sql`
    select
      json_build_object(
        'uid', uid,
        'username', (select username from username_index where uid = users.uid),
        'displayName', coalesce(display_name, ${DELETED_USER_NAME}),
        'photoUrl', photo_url, 'bio', bio, 'deleted', deleted, 'changedAt', changed_at
      ) as profile,
      (select json_build_object('online', online, 'lastOnlineAt', last_online_at)
       from presence where uid = users.uid) as presence,
      array(select blocked_id from blocks
            where uid = users.uid and blocked_id = any(${viewerIds})) as "hiddenFrom"
    from users where uid = any(${[...new Set(uids)]})`);
}

export function userAsSeenBy(
  viewerId: string,
  { profile, presence, hiddenFrom }: UserRecord,
): User {
  return hiddenFrom.includes(viewerId) ? profile : { ...profile, ...presence };
}

export async function loadUsers(db: Queryable, viewerId: string, uids: string[]): Promise<User[]> {
  const records = await loadUserRecords(db, uids, [viewerId]);
  return records.map((record) => userAsSeenBy(viewerId, record));
}

/** Sends `user:update`. */
export async function announceUser(tx: Transaction, uid: string, to: string[]): Promise<void> {
  for (const user of await loadUserRecords(tx, [uid], to)) publish(tx, { kind: 'user', to, user });
}
