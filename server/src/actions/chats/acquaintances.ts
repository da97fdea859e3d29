import sql from 'sql-template-tag';
import type { Queryable } from '../../db/query';

/** Everyone else who shares a chat with this person. */
export async function findAcquaintances(db: Queryable, uid: string): Promise<string[]> {
  const others = await db.query<{ uid: string }>(sql`
    select distinct uid from members
    where chat_id in (select chat_id from members where uid = ${uid}) and uid <> ${uid}`);
  return others.map((other) => other.uid);
}

/** The chats that this person is in, or ever was. */
export async function findEveryChatOf(db: Queryable, uid: string): Promise<string[]> {
  const chats = await db.query<{ id: string }>(sql`
    select chat_id as id from members where uid = ${uid}
    union select chat_id from former_members where uid = ${uid}`);
  return chats.map(({ id }) => id);
}
