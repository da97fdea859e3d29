import { limits, type UsersReply } from '@linnet/protocol';
import { sortBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { loadUserRecords } from './userRecords';

export function findPeople(context: Context, uid: string, prefix: string): Promise<UsersReply> {
  return context.db.snapshot(async (db) => {
    // A range, unlike LIKE, gives no character a meaning. "~" sorts after all that a username holds.
    const found = await db.query<{ uid: string }>(sql`
      select uid from username_index
      where username >= ${prefix} and username < ${`${prefix}~`} and uid <> ${uid}
      order by username limit ${limits.peopleResults}`);
    const uids = found.map((person) => person.uid);
    const profiles = (await loadUserRecords(db, uids, [])).map(({ profile }) => profile);
    return { users: sortBy(profiles, ['username']) };
  });
}
