import type { UsersReply } from '@linnet/protocol';
import { sortBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { loadUsers } from '../users/userRecords';

export async function listBlocks({ db }: Context, uid: string): Promise<UsersReply> {
  const blocks = await db.query<{ id: string }>(
    sql`select blocked_id as id from blocks where uid = ${uid}`,
  );
  const blockedIds = blocks.map(({ id }) => id);
  return { users: sortBy(await loadUsers(db, uid, blockedIds), ['username']) };
}
