import { directPeerId, type Chat } from '@linnet/protocol';
import { uniqBy } from 'es-toolkit';
import { isUnbegun } from './chatRow';
import type { Core } from './core';
import type { OutboxItem } from './outboxItem';

function unbegunRow({ chatId, clientAt }: OutboxItem, uid: string, peerId: string): Chat {
  return {
    id: chatId,
    type: 'direct',
    title: null,
    photoUrl: null,
    memberIds: { [uid]: true, [peerId]: true },
    adminIds: {},
    createdBy: uid,
    createdAt: clientAt,
    lastMessageText: '',
    lastMessageAt: clientAt,
    lastSenderId: '',
    lastMessage: null,
    unreadCount: 0,
    lastReadAt: 0,
    mutedUntil: null,
    changedAt: 0,
    receipts: [],
  };
}

/**
 * The server makes a direct chat on its first message. While that waits in the outbox, a row of the
 * device's own keeps it in sight on the Chat List.
 */
export function listUnbegunChats({ uid, cache }: Core, items: OutboxItem[]): void {
  const waiting = uniqBy(items, ({ chatId }) => chatId);
  for (const item of waiting) {
    const peerId = directPeerId(item.chatId, uid);
    if (peerId && !cache.chat(item.chatId)) {
      cache.putChat({ chat: unbegunRow(item, uid, peerId), users: [] });
    }
  }
  for (const { id } of cache.chats()?.filter(isUnbegun) ?? []) {
    if (!waiting.some(({ chatId }) => chatId === id)) cache.unlist(id);
  }
}
