import type { Message } from '@linnet/protocol';
import type { OutboxItem } from '@/sync/outboxItem';

/** A message on screen: the server's, or one that still waits in the outbox. */
export type ShownMessage =
  | (Message & { waiting?: undefined })
  | (Omit<Message, 'serverAt' | 'changedAt'> & { serverAt?: undefined; waiting: OutboxItem });

export function showWaiting(item: OutboxItem, senderId: string): ShownMessage {
  return {
    id: item.messageId,
    chatId: item.chatId,
    senderId,
    kind: 'text',
    text: item.text,
    clientAt: item.clientAt,
    replyToId: item.replyTo?.id,
    replyTo: item.replyTo,
    photoWidth: item.photo?.width,
    photoHeight: item.photo?.height,
    waiting: item,
  };
}

export function timeOf(message: ShownMessage): number {
  return message.serverAt ?? message.clientAt;
}

/** Width over height, or null for a message with no photo. */
export function photoRatio({ photoWidth, photoHeight }: ShownMessage): number | null {
  return photoWidth && photoHeight ? photoWidth / photoHeight : null;
}

/** Whether it can be quoted, reacted to and forwarded: it has been sent, and not taken back. */
export function isAnswerable(message: ShownMessage): message is Message {
  return !message.waiting && !message.unsent;
}
