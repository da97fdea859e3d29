import { randomUUID } from 'node:crypto';
import { searchTextOf, type GroupEvent, type Message } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Transaction } from '../../db/transaction';
import { advanceClock } from '../chats/clock';
import type { ChatState } from '../chats/guard';
import { emit } from '../notices';

export type Draft = Omit<Message, 'serverAt' | 'changedAt'>;

/** Gives a new message its place on the chat's clock, and sends it to the members. */
export function stampMessage(tx: Transaction, chat: ChatState, draft: Draft): Message {
  const prevAt = chat.changedAt;
  const serverAt = advanceClock(tx, chat);
  const message = { serverAt, changedAt: serverAt, prevAt, ...draft };
  emit(tx, chat.memberIds, 'message:new', message);
  return message;
}

/** Stores stamped messages, and their chats' clocks, in one statement. */
export function storeMessages(tx: Transaction, messages: Message[]): void {
  const rows = messages.map((message) => ({ searchText: searchTextOf(message.text), ...message }));
  const clocks = Object.fromEntries(messages.map(({ chatId, serverAt }) => [chatId, serverAt]));
  tx.write(sql`
    with stored as (
      insert into messages (id, chat_id, sender_id, kind, text, search_text, client_at, server_at,
        event, reply_to_id, photo_url, photo_width, photo_height, changed_at)
      select *, "serverAt" from json_to_recordset(${JSON.stringify(rows)}) as (
        id uuid, "chatId" text, "senderId" uuid, kind text, text text, "searchText" text,
        "clientAt" bigint, "serverAt" bigint, event jsonb, "replyToId" uuid, "photoUrl" text,
        "photoWidth" integer, "photoHeight" integer)
    )
    update chats set changed_at = (${JSON.stringify(clocks)}::jsonb -> id)::bigint
    where id = any(${Object.keys(clocks)})`);
}

export function postSystemMessage(
  tx: Transaction,
  chat: ChatState,
  actorId: string,
  event: GroupEvent,
): void {
  const message = stampMessage(tx, chat, {
    id: randomUUID(),
    chatId: chat.id,
    senderId: actorId,
    kind: 'system',
    text: '',
    clientAt: tx.now,
    event,
  });
  storeMessages(tx, [message]);
}
