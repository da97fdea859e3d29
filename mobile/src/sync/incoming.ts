import type { Message } from '@linnet/protocol';
import type { PushGateway } from '@/services/services';
import { isMuted } from './chatRow';
import type { ChatSync } from './chatSync';
import type { Core } from './core';
import type { Receipts } from './receipts';

const REMEMBERED = 500;

/** Raises `incoming` once for each message worth an alert, whether socket or push is first. */
export function announceIncoming(
  { uid, link, cache, events }: Core,
  sync: ChatSync,
  receipts: Receipts,
  push: PushGateway,
): void {
  let recentIds: string[] = [];

  function announce(message: Message): void {
    const { id, chatId, senderId, kind } = message;
    if (senderId === uid || kind === 'system' || recentIds.includes(id)) return;
    recentIds = [...recentIds.slice(-REMEMBERED), id];
    // In turn, so that a new chat's row and people are there to word the alert.
    sync.inBackground(chatId, () => {
      const chat = cache.chat(chatId);
      if (!(chat && isMuted(chat)) && !receipts.isReading(chatId)) events.emit('incoming', message);
    });
  }

  link.on('message:new', announce);
  events.on('closed', push.onReceive(announce));
}
