import {
  mentionedInChat,
  type Chat,
  type ChatReply,
  type ChatsReply,
  type Receipt,
} from '@linnet/protocol';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/query';
import type { Transaction } from '../../db/transaction';
import { messageRecordSql, toMessage, type MessageRecord } from '../messages/messageRecords';
import { publish } from '../notices';
import { receiptSql, unreadCountSql } from '../receipts/receiptSql';
import { loadUserRecords, loadUsers } from '../users/userRecords';

type ChatColumn = 'id' | 'type' | 'title' | 'photoUrl' | 'createdBy' | 'createdAt' | 'changedAt';

export interface ChatRecord extends Pick<Chat, ChatColumn> {
  /** One per member, in order of standing. */
  receipts: Receipt[];
  adminIds: string[];
  newest: MessageRecord | null;
  /** What differs between members, for those who will see this record. */
  views: Record<string, Pick<Chat, 'unreadCount' | 'lastReadAt' | 'mutedUntil'>>;
}

function loadChatRecords(db: Queryable, which: Sql, viewerIds: string[]): Promise<ChatRecord[]> {
  return db.query<ChatRecord>(sql`
    select id, type, title, photo_url as "photoUrl", created_by as "createdBy",
      created_at as "createdAt", changed_at as "changedAt", roster.*,
      (select ${messageRecordSql} from messages
       where chat_id = chats.id order by server_at desc limit 1) as newest
    from chats, lateral (
      select json_agg(${receiptSql} order by standing) as receipts,
        coalesce(json_agg(uid order by standing) filter (where is_admin), '[]') as "adminIds",
        json_object_agg(uid, json_build_object(
          'unreadCount', ${unreadCountSql}, 'lastReadAt', read_up_to, 'mutedUntil', muted_until
        )) filter (where uid = any(${viewerIds})) as views
      from members where chat_id = chats.id
    ) roster
    where ${which}`);
}

function uidSet(uids: string[]): Record<string, true> {
  // For a plain object, V8 would make a class of every set of keys.
  const set = Object.create(null) as Record<string, true>;
  for (const uid of uids) set[uid] = true;
  return set;
}

export function chatAsSeenBy(
  viewerId: string,
  { newest, views, adminIds, ...chat }: ChatRecord,
): Chat {
  const lastMessage = newest && toMessage(newest);
  return {
    memberIds: uidSet(chat.receipts.map(({ uid }) => uid)),
    adminIds: uidSet(adminIds),
    lastMessage,
    lastMessageText: lastMessage?.text ?? '',
    lastMessageAt: lastMessage?.serverAt ?? chat.createdAt,
    lastSenderId: lastMessage?.senderId ?? '',
    ...views[viewerId]!,
    ...chat,
  };
}

function peopleIn(chat: ChatRecord): string[] {
  const { createdBy, receipts, newest } = chat;
  const memberIds = receipts.map(({ uid }) => uid);
  return [createdBy, ...mentionedInChat(chat, memberIds, newest && toMessage(newest))];
}

/** `which` must select only chats that the viewer is in. */
export async function loadChats(
  db: Queryable,
  viewerId: string,
  which: Sql,
  alsoMentioned: string[] = [],
): Promise<ChatsReply> {
  const records = await loadChatRecords(db, which, [viewerId]);
  return {
    chats: records.map((record) => chatAsSeenBy(viewerId, record)),
    users: await loadUsers(db, viewerId, records.flatMap(peopleIn).concat(alsoMentioned)),
  };
}

export async function loadChat(
  db: Queryable,
  viewerId: string,
  chatId: string,
  alsoMentioned?: string[],
): Promise<ChatReply> {
  const { chats, users } = await loadChats(db, viewerId, sql`id = ${chatId}`, alsoMentioned);
  return { chat: chats[0]!, users };
}

/** Sends `chat:update`, with the chat as it stands at this point of the transaction. */
export async function announceChat(tx: Transaction, chatId: string, to: string[]): Promise<void> {
  for (const chat of await loadChatRecords(tx, sql`id = ${chatId}`, to)) {
    publish(tx, { kind: 'chat', to, chat, users: await loadUserRecords(tx, peopleIn(chat), to) });
  }
}
