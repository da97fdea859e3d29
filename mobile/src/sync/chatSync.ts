import { directPeerId, type Message } from '@linnet/protocol';
import { backoff } from '@/services/backoff';
import { isRefusal } from '@/services/errors';
import type { Core } from './core';
import { applyMessage, spanOf } from './history';
import { createLanes } from './lanes';
import type { Receipts } from './receipts';

/**
 * Keeps the cache in step with the server. A chat's events and fetches take turns, so a reply is
 * never older than what the cache holds. The events that waited behind it may be, and the chat's
 * clock tells which.
 */
export interface ChatSync {
  /** Runs a task in the chat's next turn. */
  inTurn<Result>(chatId: string, task: () => Result | Promise<Result>): Promise<Result>;
  /** Like `inTurn`, for work that nobody waits for: if it fails, a full sync follows. */
  inBackground(chatId: string, task: () => void | Promise<void>): void;
  /** Shows a message from an ack or a reply ahead of its event. The held clock stays. */
  applyEarly(message: Message): Promise<void>;
  /** Within a turn: fetches whatever the row and the messages lack to be at `clock`. */
  catchUp(chatId: string, clock: number): Promise<void>;
  /** Within a turn: replaces the chat's messages with the newest page. */
  loadNewest(chatId: string): Promise<void>;
}

export function createChatSync({ uid, api, link, cache }: Core, receipts: Receipts): ChatSync {
  const lanes = createLanes();
  let failures = 0;
  let nextSync: ReturnType<typeof setTimeout> | undefined;

  function inTurn<Result>(chatId: string, task: () => Result | Promise<Result>): Promise<Result> {
    return lanes.run(chatId, async () => {
      const result = await task();
      receipts.update(chatId);
      return result;
    });
  }

  async function loadNewest(chatId: string): Promise<void> {
    const page = await api.page(chatId);
    cache.putUsers(page.users);
    cache.putHistory(chatId, { changedAt: page.changedAt, latest: spanOf(page) });
  }

  async function catchUpMessages(chatId: string, clock: number): Promise<void> {
    const history = cache.history(chatId);
    if (!history || history.changedAt >= clock) return;
    if (history.changedAt === 0) return loadNewest(chatId);
    const changes = await api.changes(chatId, history.changedAt);
    if ('reset' in changes) return loadNewest(chatId);
    const { messages, changedAt } = changes;
    cache.putChat(changes);
    cache.putHistory(chatId, { ...messages.reduce(applyMessage, history), changedAt });
  }

  async function catchUp(chatId: string, clock: number): Promise<void> {
    try {
      await catchUpMessages(chatId, clock);
      if ((cache.chat(chatId)?.changedAt ?? 0) < clock) cache.putChat(await api.chat(chatId));
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
      // A direct chat is never taken away: one that is not found has yet to begin.
      if (!directPeerId(chatId, uid)) cache.dropChat(chatId);
    }
  }

  async function syncAll(): Promise<void> {
    clearTimeout(nextSync);
    nextSync = undefined;
    if (!link.isUp()) return;
    try {
      await lanes.runAcrossAll(async () => {
        const [list, me] = await Promise.all([api.chats(), api.me()]);
        cache.putChats(list);
        cache.putUsers([me]);
      });
      const chats = cache.chats() ?? [];
      await Promise.all(chats.map(({ id, changedAt }) => inTurn(id, () => catchUp(id, changedAt))));
      failures = 0;
    } catch {
      syncLater();
    }
  }

  function syncLater(): void {
    nextSync ??= setTimeout(() => void syncAll(), backoff((failures += 1)));
  }

  link.on('up', () => void syncAll());

  return {
    inTurn,
    inBackground: (chatId, task) => void inTurn(chatId, task).catch(syncLater),
    applyEarly: (message) =>
      inTurn(message.chatId, () => {
        const history = cache.history(message.chatId);
        if (history) cache.putHistory(message.chatId, applyMessage(history, message));
      }),
    catchUp,
    loadNewest,
  };
}
