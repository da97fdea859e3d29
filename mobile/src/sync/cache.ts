import { chatSchema, userSchema } from '@linnet/protocol';
import type { Chat, ChatReply, ChatsReply, User } from '@linnet/protocol';
import { hashKey, replaceEqualDeep, type QueryClient } from '@tanstack/query-core';
import { differenceBy, keyBy, omit, partition } from 'es-toolkit';
import { z } from 'zod';
import { createEmitter, type Emitter } from '@/services/emitter';
import { isUnbegun, mergeRow } from './chatRow';
import { historySchema, type History } from './history';
import { mergeUser } from './mergeUser';

/** Rows, people and messages are one query, so that they are stored and restored in step. */
export const CACHE_KEY = 'cache';

export const cachedSchema = z.object({
  /** Newest first. Missing until the list has been fetched once. */
  chats: z.array(chatSchema).optional(),
  users: z.record(z.string(), userSchema),
  histories: z.record(z.string(), historySchema),
});
export type Cached = z.infer<typeof cachedSchema>;

interface CacheEvents {
  change: void;
  history: History;
  chatLost: string;
  userDeleted: string;
}

/** The device's copy of what the server holds. What did not change keeps its identity. */
export interface Cache extends Pick<Emitter<CacheEvents>, 'on'> {
  chats(): Chat[] | undefined;
  chat(chatId: string): Chat | undefined;
  user(uid: string): User | undefined;
  history(chatId: string): History | undefined;
  /** Takes the whole list: a chat that is not in it is dropped. */
  putChats(reply: ChatsReply): void;
  putChat(reply: ChatReply): void;
  updateChat(chatId: string, update: (chat: Chat) => Chat): void;
  /** Takes away only the row. */
  unlist(chatId: string): void;
  /** For a chat that this person is not in any more. */
  dropChat(chatId: string): void;
  putUsers(users: User[]): void;
  /** For search results, which say nothing about presence. */
  meetUsers(users: User[]): void;
  putHistory(chatId: string, history: History): void;
  /** Empties it for good: a reply that is still in flight brings nothing back. */
  close(): void;
}

const NOTHING: Cached = { users: {}, histories: {} };

function newestFirst(one: Chat, other: Chat): number {
  return other.lastMessageAt - one.lastMessageAt || (one.id < other.id ? -1 : 1);
}

export function createCache(queryClient: QueryClient, uid: string): Cache {
  const events = createEmitter<CacheEvents>();
  let isOpen = true;
  queryClient.setQueryDefaults([CACHE_KEY], { gcTime: Infinity, structuralSharing: false });

  // Every mounted hook reads on every change, so the key is hashed once.
  const hash = hashKey([CACHE_KEY]);
  const read = (): Cached => queryClient.getQueryCache().get<Cached>(hash)?.state.data ?? NOTHING;
  const rows = (): Chat[] => read().chats ?? [];
  const chat = (chatId: string): Chat | undefined => rows().find(({ id }) => id === chatId);

  function write(change: Partial<Cached>): void {
    if (!isOpen) return;
    queryClient.setQueryData([CACHE_KEY], { ...read(), ...change });
    events.emit('change', undefined);
  }

  function writeRow(held: Chat | undefined, next: Chat): void {
    const row = replaceEqualDeep(held, next);
    if (row === held) return;
    const chats = rows().filter((other) => other !== held);
    const place = chats.findIndex((other) => newestFirst(row, other) < 0);
    chats.splice(place < 0 ? chats.length : place, 0, row);
    write({ chats });
  }

  function putUsers(heard: User[]): void {
    const { users } = read();
    const changed = heard
      .map((user) => replaceEqualDeep(users[user.uid], mergeUser(users[user.uid], user)))
      .filter((user) => user !== users[user.uid]);
    if (changed.length > 0) write({ users: { ...users, ...keyBy(changed, (user) => user.uid) } });
    for (const user of changed) {
      if (user.deleted && users[user.uid]?.deleted === false) events.emit('userDeleted', user.uid);
    }
  }

  function unlist(chatId: string): void {
    write({ chats: read().chats?.filter(({ id }) => id !== chatId) });
  }

  function dropChat(chatId: string): void {
    unlist(chatId);
    write({ histories: omit(read().histories, [chatId]) });
    events.emit('chatLost', chatId);
  }

  return {
    on: events.on,
    chats: () => read().chats,
    chat,
    user: (userId) => read().users[userId],
    history: (chatId) => read().histories[chatId],
    putChats({ chats, users }) {
      const held = keyBy(rows(), ({ id }) => id);
      const unlisted = differenceBy(rows(), chats, ({ id }) => id);
      const [unbegun, lost] = partition(unlisted, isUnbegun);
      const merged = chats.map((row) =>
        replaceEqualDeep(held[row.id], mergeRow(held[row.id], row, uid)),
      );
      putUsers(users);
      write({ chats: [...merged, ...unbegun].sort(newestFirst) });
      for (const { id } of lost) dropChat(id);
    },
    putChat(reply) {
      putUsers(reply.users);
      const held = chat(reply.chat.id);
      writeRow(held, mergeRow(held, reply.chat, uid));
    },
    updateChat(chatId, update) {
      const held = chat(chatId);
      if (held) writeRow(held, update(held));
    },
    unlist,
    dropChat,
    putUsers,
    meetUsers: (users) => putUsers(users.map((user) => ({ ...read().users[user.uid], ...user }))),
    putHistory(chatId, history) {
      write({ histories: { ...read().histories, [chatId]: history } });
      events.emit('history', history);
    },
    close() {
      isOpen = false;
      queryClient.clear();
    },
  };
}
