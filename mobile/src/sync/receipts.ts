import type { Chat, ReceiptPayload } from '@linnet/protocol';
import { delay, isEqual } from 'es-toolkit';
import { backoff } from '@/services/backoff';
import { isDefinite } from '@/services/errors';
import { markRead, receiptOf } from './chatRow';
import type { Core } from './core';

export interface Receipts {
  /** The chat's Conversation is on screen until the returned function is called. */
  watch(chatId: string): () => void;
  isReading(chatId: string): boolean;
  /** Moves this person's marks to what the device now has, and tells the server if it is behind. */
  update(chatId: string): void;
}

/** A person's own message, with nothing unread before it, is worth no receipt. */
function newestToMark(chat: Chat, uid: string): number {
  return chat.lastSenderId === uid && chat.unreadCount === 0
    ? 0
    : (chat.lastMessage?.serverAt ?? 0);
}

function marksAheadOfServer(chat: Chat, uid: string): ReceiptPayload | undefined {
  const known = receiptOf(chat, uid);
  const readUpTo = Math.min(chat.lastReadAt, chat.lastMessage?.serverAt ?? 0);
  const deliveredUpTo = Math.max(newestToMark(chat, uid), readUpTo);
  const isAhead = known && (deliveredUpTo > known.deliveredUpTo || readUpTo > known.readUpTo);
  return isAhead ? { chatId: chat.id, deliveredUpTo, readUpTo } : undefined;
}

export function createReceipts({ uid, services, link, cache, events }: Core): Receipts {
  const onScreen: string[] = [];
  const reporting = new Set<string>();
  /** Marks that the server has answered, whose `receipt:update` may still be on its way. */
  const reported = new Map<string, ReceiptPayload>();

  function isReading(chatId: string): boolean {
    return onScreen.includes(chatId) && services.visibility.current() === 'foreground';
  }

  /** One receipt per chat is in flight, so a burst of messages costs few. */
  async function report(chatId: string, failures = 0): Promise<void> {
    const chat = cache.chat(chatId);
    const marks = chat && marksAheadOfServer(chat, uid);
    if (!marks || isEqual(marks, reported.get(chatId))) return;
    if (!link.isUp() || reporting.has(chatId)) return;
    reporting.add(chatId);
    const isAnswered = await link.sendReceipt(marks).then(() => true, isDefinite);
    if (isAnswered) reported.set(chatId, marks);
    else if (link.isUp()) await delay(backoff(failures + 1));
    reporting.delete(chatId);
    void report(chatId, isAnswered ? 0 : failures + 1);
  }

  function update(chatId: string): void {
    const history = cache.history(chatId);
    if (history && isReading(chatId)) {
      cache.updateChat(chatId, (chat) =>
        markRead(chat, Math.min(newestToMark(chat, uid), history.changedAt)),
      );
    }
    void report(chatId);
  }

  link.on('up', () => reported.clear());
  events.on(
    'closed',
    services.visibility.subscribe(() => onScreen.forEach(update)),
  );

  return {
    watch(chatId) {
      onScreen.push(chatId);
      update(chatId);
      return () => void onScreen.splice(onScreen.indexOf(chatId), 1);
    },
    isReading,
    update,
  };
}
