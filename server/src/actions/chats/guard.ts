import { Refusal, type Chat } from '@linnet/protocol';
import { uniq } from 'es-toolkit';
import sql from 'sql-template-tag';
import { lockModeSql, type LockMode } from '../../db/lockMode';
import type { Queryable } from '../../db/query';
import type { Transaction } from '../../db/transaction';

/** What deciding on a chat takes. A transaction that holds the chat keeps this up to date. */
export interface ChatState {
  id: string;
  type: Chat['type'];
  changedAt: number;
  erasedAt: number;
  memberIds: string[];
  /** One side of a direct chat has blocked the other. */
  blocked: boolean;
}

// Made once, since a batch can meet it thousands of times while a chat is held.
const NOT_A_MEMBER = new Refusal('not_found', "You aren't in this chat");

function readChats(db: Queryable, ids: string[]): Promise<ChatState[]> {
  return db.query<ChatState>(sql`
    select id, type, changed_at as "changedAt", erased_at as "erasedAt",
      to_json(uids) as "memberIds",
      type = 'direct'
        and exists (select from blocks where uid = any(uids) and blocked_id = any(uids)) as blocked
    from chats, lateral (select array_agg(uid) as uids from members where chat_id = id) roster
    where id = any(${ids})`);
}

/** Everything in a chat is written while holding its row, so its changes form one sequence. */
export async function lockChats(
  tx: Transaction,
  chatIds: string[],
  mode: LockMode,
): Promise<Map<string, ChatState>> {
  const ids = uniq(chatIds);
  const [locked, chats] = await Promise.all([
    tx.query<{ id: string }>(sql`
      select id from chats where id = any(${ids}) order by id
      for no key update ${lockModeSql(mode)}`),
    // A statement of its own, so that it sees what the lock's last holder committed.
    readChats(tx, ids),
  ]);
  const lockedIds = new Set(locked.map(({ id }) => id));
  return new Map(chats.filter(({ id }) => lockedIds.has(id)).map((chat) => [chat.id, chat]));
}

/** The membership guard. To an outsider, a chat looks just like one that does not exist. */
export function requireMember(chat: ChatState | undefined, uid: string): ChatState {
  if (!chat?.memberIds.includes(uid)) throw NOT_A_MEMBER;
  return chat;
}

export async function readAsMember(db: Queryable, uid: string, chatId: string): Promise<ChatState> {
  const [chat] = await readChats(db, [chatId]);
  return requireMember(chat, uid);
}

export async function lockAsMember(
  tx: Transaction,
  uid: string,
  chatId: string,
): Promise<ChatState> {
  const chats = await lockChats(tx, [chatId], 'wait');
  return requireMember(chats.get(chatId), uid);
}

export async function lockAsAdmin(
  tx: Transaction,
  uid: string,
  chatId: string,
): Promise<ChatState> {
  const [chat, [admin]] = await Promise.all([
    lockAsMember(tx, uid, chatId),
    tx.query(sql`select from members where chat_id = ${chatId} and uid = ${uid} and is_admin`),
  ]);
  if (!admin) throw new Refusal('forbidden', "Only a group's admins can do that");
  return chat;
}

/** The wording is the same after a block and after a deletion, so it gives no block away. */
export function requireWritable(chat: ChatState): void {
  if (chat.blocked || (chat.type === 'direct' && chat.memberIds.length < 2)) {
    throw new Refusal('forbidden', "You can't message this person");
  }
}

export function requireFellowMember(chat: ChatState, uid: string): void {
  if (!chat.memberIds.includes(uid)) throw new Refusal('not_found', "They aren't in this group");
}
