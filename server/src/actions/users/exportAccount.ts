import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { findEveryChatOf } from '../chats/acquaintances';
import { reactedToBySql, writtenBySql } from '../messages/messageRecords';
import { getMe } from './getMe';

/** Everything that the server holds about a person. What others wrote is theirs, and left out. */
export function exportAccount(context: Context, uid: string): Promise<object> {
  return context.db.snapshot(async (db) => {
    const chatIds = await findEveryChatOf(db, uid);
    return {
      exportedAt: Date.now(),
      profile: await getMe({ db }, uid),
      devices: await db.query(sql`
        select refreshed_at as "lastActiveAt", platform, token as "deviceToken"
        from sessions left join device_tokens on session_id = id where sessions.uid = ${uid}`),
      chats: await db.query(sql`
        select id, type, title, is_admin as "isAdmin", joined_at as "joinedAt",
          delivered_up_to as "deliveredUpTo", read_up_to as "readUpTo", muted_until as "mutedUntil"
        from members join chats on id = chat_id where uid = ${uid} order by standing`),
      chatsLeft: await db.query(sql`select chat_id as id from former_members where uid = ${uid}`),
      messages: await db.query(sql`
        select id, chat_id as "chatId", kind, text, event, client_at as "clientAt",
          server_at as "serverAt", edited_at as "editedAt", unsent, reply_to_id as "replyToId",
          photo_url as "photoUrl"
        from messages where ${writtenBySql(uid, chatIds)}
        order by chat_id, server_at`),
      reactions: await db.query(sql`
        select chat_id as "chatId", id as "messageId", reactions ->> ${uid}::text as emoji
        from messages where ${reactedToBySql(uid, chatIds)}`),
      receipts: await db.query(sql`
        select chat_id as "chatId", mark, up_to as "upTo", advanced_at as "advancedAt"
        from receipt_advances where chat_id = any(${chatIds}) and uid = ${uid}`),
      photos: await db.query(sql`
        select url, use, uploaded_at as "uploadedAt" from photos where owner_id = ${uid}`),
      blocks: await db.query(sql`select blocked_id as uid from blocks where uid = ${uid}`),
      reports: await db.query(sql`
        select reported_id as uid, message_id as "messageId", reason, created_at as "createdAt"
        from reports where uid = ${uid}`),
    };
  });
}
