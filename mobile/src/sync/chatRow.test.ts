import { aChat, aMessage, aUser } from '@linnet/test/fakes/samples';
import { expect, test } from 'vitest';
import { advanceRow, applyReceipts, markRead, mergeRow, receiptOf } from './chatRow';

const [me, ben] = [aUser('ana'), aUser('ben')];
const from = (senderId, serverAt, more = {}) => aMessage({ senderId, serverAt, ...more });
const rowAfter = (...messages) =>
  messages.reduce((row, message) => advanceRow(row, message, me.uid), aChat(me, ben));
const marks = (uid, upTo, joinedAt = 1) => ({ uid, deliveredUpTo: upTo, readUpTo: upTo, joinedAt });
const hear = (row, receipt, unreadCount) =>
  applyReceipts(row, { chatId: row.id, receipts: [receipt], unreadCount }, me.uid);

test("unread counts other people's messages from the moment of joining, and no system ones", () => {
  const row = rowAfter(from(ben.uid, 1), from(me.uid, 2), from(ben.uid, 3, { kind: 'system' }));
  expect(row.unreadCount).toBe(1);
});

test('unsending lowers the count only if that message was unread', () => {
  const [read, unread, last] = [10, 20, 30].map((serverAt) => from(ben.uid, serverAt));
  const row = hear(rowAfter(read, unread, last), marks(me.uid, 10), 2);
  const without = (message) => advanceRow(row, { ...message, unsent: true, changedAt: 40 }, me.uid);
  expect(without(read)).toMatchObject({ unreadCount: 2, lastMessage: last, lastMessageAt: 30 });
  expect(without(unread).unreadCount).toBe(1);
});

test('a receipt heard after a fetch that already had it does not undo a later message', () => {
  const read = hear(rowAfter(from(ben.uid, 10)), marks(me.uid, 10), 0);
  const fetched = advanceRow(read, from(ben.uid, 20), me.uid);
  expect(hear(fetched, marks(me.uid, 10), 0).unreadCount).toBe(1);
});

test('a chat read offline does not turn unread while the server is behind', () => {
  const onServer = rowAfter(from(ben.uid, 10));
  expect(mergeRow(markRead(onServer, 10), onServer, me.uid).unreadCount).toBe(0);
});

test('an older copy of a row changes nothing', () => {
  const held = rowAfter(from(ben.uid, 20));
  expect(mergeRow(held, rowAfter(from(ben.uid, 10)), me.uid)).toBe(held);
});

test('marks only rise, except that someone who rejoins starts again', () => {
  const held = hear(hear(rowAfter(), marks(ben.uid, 20)), marks(ben.uid, 10));
  expect(receiptOf(mergeRow(held, rowAfter(), me.uid), ben.uid).readUpTo).toBe(20);

  const rejoined = { ...held, receipts: [marks(me.uid, 0), marks(ben.uid, 0, 30)] };
  expect(receiptOf(mergeRow(held, rejoined, me.uid), ben.uid).readUpTo).toBe(0);
});
