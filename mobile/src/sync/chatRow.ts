import type { Chat, Message, Receipt, ReceiptUpdate } from '@linnet/protocol';
import { revise } from './history';

// In a cached row, `lastReadAt` is how far this person has read, even offline. Their entry in
// `receipts` is how far the server knows that they have.

export function isMuted({ mutedUntil }: Pick<Chat, 'mutedUntil'>): boolean {
  return mutedUntil !== null && mutedUntil > Date.now();
}

/** Whether the row is the device's own. One from the server has a receipt for each member. */
export function isUnbegun({ receipts }: Chat): boolean {
  return receipts.length === 0;
}

export function receiptOf({ receipts }: Pick<Chat, 'receipts'>, uid: string): Receipt | undefined {
  return receipts.find((receipt) => receipt.uid === uid);
}

function readMark(source: Pick<Chat, 'receipts'>, uid: string): number {
  return receiptOf(source, uid)?.readUpTo ?? 0;
}

/** Only messages after this `serverAt` can be unread. One sent at the moment of joining counts. */
export function unreadAfter(chat: Chat, uid: string): number {
  return Math.max(chat.lastReadAt, (receiptOf(chat, uid)?.joinedAt ?? 0) - 1);
}

export function markRead(chat: Chat, upTo: number): Chat {
  const lastReadAt = Math.max(chat.lastReadAt, upTo);
  const unreadCount = lastReadAt >= chat.lastMessageAt ? 0 : chat.unreadCount;
  return { ...chat, lastReadAt, unreadCount };
}

function raiseMarks(chat: Chat, other: Pick<Chat, 'receipts'>): Chat {
  const receipts = chat.receipts.map((receipt) => {
    const marks = receiptOf(other, receipt.uid);
    if (marks?.joinedAt !== receipt.joinedAt) return receipt;
    return {
      ...receipt,
      deliveredUpTo: Math.max(receipt.deliveredUpTo, marks.deliveredUpTo),
      readUpTo: Math.max(receipt.readUpTo, marks.readUpTo),
    };
  });
  return { ...chat, receipts };
}

export function mergeRow(held: Chat | undefined, heard: Chat, uid: string): Chat {
  if (!held) return heard;
  if (heard.changedAt < held.changedAt) return held;
  const { unreadCount } = readMark(heard, uid) < readMark(held, uid) ? held : heard;
  return markRead({ ...raiseMarks(heard, held), unreadCount }, held.lastReadAt);
}

/** The row after the very next change on its clock. */
export function advanceRow(chat: Chat, message: Message, uid: string): Chat {
  const isNew = message.serverAt === message.changedAt;
  const lastMessage = isNew ? message : chat.lastMessage && revise(chat.lastMessage, message);
  const isUnread =
    message.kind === 'text' &&
    message.senderId !== uid &&
    message.serverAt > unreadAfter(chat, uid);
  const step = Number(isNew) - Number(message.unsent === true);
  return {
    ...chat,
    ...(isNew && { lastMessageAt: message.serverAt, lastSenderId: message.senderId }),
    lastMessage,
    lastMessageText: lastMessage?.text ?? '',
    unreadCount: chat.unreadCount + (isUnread ? step : 0),
    changedAt: message.changedAt,
  };
}

export function applyReceipts(chat: Chat, update: ReceiptUpdate, uid: string): Chat {
  const readUpTo = readMark(update, uid);
  // A row that has this mark already was fetched after the event, and so has the later count.
  const isNews = readUpTo > readMark(chat, uid);
  const unreadCount = (isNews ? update.unreadCount : undefined) ?? chat.unreadCount;
  return markRead({ ...raiseMarks(chat, update), unreadCount }, readUpTo);
}
