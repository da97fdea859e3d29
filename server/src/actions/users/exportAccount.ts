import { limitAsync } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import type { Context } from '../../context';
import type { Queryable } from '../../db/query';
import { findEveryChatOf } from '../chats/acquaintances';
import { reactedToBySql, writtenBySql } from '../messages/messageRecords';
import { getMe } from './getMe';

type Deliver = (json: AsyncIterable<string>) => Promise<void>;

/**
 * Everything that the server holds about a person, streamed. What others wrote is theirs, and left
 * out. Each export holds a database connection while it is read, so only two run at once.
 */
export const exportAccount = limitAsync(
  (context: Context, uid: string, deliver: Deliver): Promise<void> =>
    context.db.snapshot((db) => deliver(exportJson(db, uid))),
  2,
);

async function* exportJson(db: Queryable, uid: string): AsyncGenerator<string> {
  yield `{"exportedAt":${Date.now()},"profile":${JSON.stringify(await getMe({ db }, uid))}`;
  for (const [name, rows] of Object.entries(listsOf(uid, await findEveryChatOf(db, uid)))) {
    yield `,"${name}":[`;
    yield* rowsAsJson(db, rows);
    yield ']';
  }
  yield '}';
}

async function* rowsAsJson(db: Queryable, rows: Sql): AsyncGenerator<string> {
  await db.query(
    sql`declare listing cursor for select to_json(item)::text as json from (${rows}) item`,
  );
  for (let separator = ''; ; separator = ',') {
    const page = await db.query<{ json: string }>(sql`fetch 1000 from listing`);
    if (page.length === 0) break;
    yield separator + page.map(({ json }) => json).join();
  }
  await db.query(sql`close listing`);
}

function listsOf(uid: string, chatIds: string[]): Record<string, Sql> {
  return {
    devices: sql`
        select refreshed_at as "lastActiveAt", platform, token as "deviceToken"
        from sessions left join device_tokens on session_id = id where sessions.uid = ${uid}`,
    chats: sql`
        select id, type, title, is_admin as "isAdmin", joined_at as "joinedAt",
          delivered_up_to as "deliveredUpTo", read_up_to as "readUpTo", muted_until as "mutedUntil"
        from members join chats on id = chat_id where uid = ${uid} order by standing`,
    chatsLeft: sql`select chat_id as id from former_members where uid = ${uid}`,
    messages: sql`
        select id, chat_id as "chatId", kind, text, event, client_at as "clientAt",
          server_at as "serverAt", edited_at as "editedAt", unsent, reply_to_id as "replyToId",
          photo_url as "photoUrl"
        from messages where ${writtenBySql(uid, chatIds)}
        order by chat_id, server_at`,
    reactions: sql`
        select chat_id as "chatId", id as "messageId", reactions ->> ${uid}::text as emoji
        from messages where ${reactedToBySql(uid, chatIds)}`,
    receipts: sql`
        select chat_id as "chatId", mark, up_to as "upTo", advanced_at as "advancedAt"
        from receipt_advances where chat_id = any(${chatIds}) and uid = ${uid}`,
    photos: sql`
        select url, use, uploaded_at as "uploadedAt" from photos where owner_id = ${uid}`,
    blocks: sql`select blocked_id as uid from blocks where uid = ${uid}`,
    reports: sql`
        select reported_id as uid, message_id as "messageId", reason, created_at as "createdAt"
        from reports where uid = ${uid}`,
  };
}
