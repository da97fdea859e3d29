import { quoteOf, Refusal, type Message } from '@linnet/protocol';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/query';

export interface MessageRecord {
  message: Message;
  /** Read afresh every time, so a quote can never outlive an edit, an unsend or a deletion. */
  original: Message | null;
}

const messageSql = sql`
  json_strip_nulls(json_build_object(
    'id', id, 'chatId', chat_id, 'senderId', sender_id, 'text', text, 'clientAt', client_at,
    'serverAt', server_at, 'changedAt', changed_at, 'kind', kind, 'event', event,
    'replyToId', reply_to_id, 'photoUrl', photo_url, 'photoWidth', photo_width,
    'photoHeight', photo_height, 'editedAt', edited_at, 'unsent', unsent, 'reactions', reactions))`;

/** The MessageRecord of a row of `messages`. */
export const messageRecordSql = sql`
  json_build_object('message', ${messageSql}, 'original', (
    select ${messageSql} from messages original
    where id = messages.reply_to_id and chat_id = messages.chat_id
      and server_at < messages.server_at))`;

/** Edited, unsent or reacted to. These few messages have an index of their own. */
export const wasRevisedSql = sql`changed_at > server_at`;

/** Picks them out in the index, so that what others wrote in these chats is never read. */
export function writtenBySql(uid: string, chatIds: string[]): Sql {
  return sql`(chat_id, server_at) in (
    select chat_id, server_at from messages where chat_id = any(${chatIds}) and sender_id = ${uid})`;
}

export function reactedToBySql(uid: string, chatIds: string[]): Sql {
  return sql`chat_id = any(${chatIds}) and ${wasRevisedSql} and reactions ? ${uid}`;
}

export function toMessage({ message, original }: MessageRecord): Message {
  return original ? { ...message, replyTo: quoteOf(original) } : message;
}

/** The messages that `selection` (a where clause, with any order and limit) picks, oldest first. */
export async function loadMessages(db: Queryable, selection: Sql): Promise<Message[]> {
  const rows = await db.query<{ record: MessageRecord }>(sql`
    select ${messageRecordSql} as record
    from (select * from messages where ${selection}) messages order by server_at`);
  return rows.map(({ record }) => toMessage(record));
}

export function noSuchMessage(): Refusal {
  return new Refusal('not_found', 'That message is no longer here');
}

export async function requireMessage(db: Queryable, chatId: string, id: string): Promise<Message> {
  const [message] = await loadMessages(db, sql`id = ${id}`);
  if (message?.chatId !== chatId) throw noSuchMessage();
  return message;
}
