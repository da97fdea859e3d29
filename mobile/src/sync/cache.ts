import { chatSchema, userSchema } from '@linnet/protocol';
import type { Chat, ChatReply, ChatsReply, User } from '@linnet/protocol';
import { replaceEqualDeep, type QueryClient } from '@tanstack/query-core';
import { keyBy, omit } from 'es-toolkit';
import { z } from 'zod';
import { createEmitter, type Emitter } from '@/services/emitter';
import { mergeRow } from './chatRow';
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

  const read = (): Cached => queryClient.getQueryData([CACHE_KEY]) ?? NOTHING;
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
  }

  function dropChat(chatId: string): void {
    const { chats, histories } = read();
    write({
      chats: chats?.filter(({ id }) => id !== chatId),
      histories: omit(histories, [chatId]),
    });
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
      const listed = new Set(chats.map(({ id }) => id));
      const merged = chats.map((row) =>
        replaceEqualDeep(held[row.id], mergeRow(held[row.id], row, uid)),
      );
      putUsers(users);
      write({ chats: merged.sort(newestFirst) });
      for (const chatId of Object.keys(held)) if (!listed.has(chatId)) dropChat(chatId);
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
