import { directChatId, type ChatUpdate, type MessageChange } from '@linnet/protocol';
import { advanceRow, applyReceipts } from './chatRow';
import type { ChatSync } from './chatSync';
import type { Core } from './core';
import { applyMessage, historyOf } from './history';

/** Applies what the server announces to the cache, each event in its chat's turn. */
export function followServerEvents({ uid, link, cache }: Core, sync: ChatSync): void {
  /** A change applies only right after the one before it. Otherwise it is old, or some are missing. */
  function onMessage({ prevAt, ...message }: MessageChange): Promise<void> {
    const { chatId, changedAt } = message;
    const chat = cache.chat(chatId);
    // What is delivered stays readable offline, even in a chat that was never opened.
    const history = cache.history(chatId) ?? (chat && historyOf(chat));
    if (chat?.changedAt === prevAt) cache.updateChat(chatId, () => advanceRow(chat, message, uid));
    if (history?.changedAt === prevAt) {
      cache.putHistory(chatId, { ...applyMessage(history, message), changedAt });
    }
    return sync.catchUp(chatId, changedAt);
  }

  async function onChat({ chatId, chat, users, changedAt }: ChatUpdate): Promise<void> {
    if (chat) {
      cache.putChat({ chat, users });
      await sync.catchUp(chatId, changedAt);
    } else if (cache.chat(chatId)) {
      cache.dropChat(chatId);
    }
  }

  for (const name of ['message:new', 'message:update'] as const) {
    link.on(name, (change) => sync.inBackground(change.chatId, () => onMessage(change)));
  }
  link.on('chat:update', (update) => sync.inBackground(update.chatId, () => onChat(update)));
  link.on('receipt:update', (update) =>
    sync.inBackground(update.chatId, () =>
      cache.updateChat(update.chatId, (chat) => applyReceipts(chat, update, uid)),
    ),
  );

  // News of a person waits in the turn of their direct chat, whose fetches also describe them.
  link.on('user:update', (user) =>
    sync.inBackground(directChatId(uid, user.uid), () => cache.putUsers([user])),
  );
  link.on('presence', (presence) =>
    sync.inBackground(directChatId(uid, presence.uid), () => {
      const user = cache.user(presence.uid);
      // An event that crossed a block on its way must not bring hidden presence back.
      if (user?.online !== undefined) cache.putUsers([{ ...user, ...presence }]);
    }),
  );
}
