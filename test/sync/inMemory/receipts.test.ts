import type { ReceiptPayload } from '@linnet/protocol';
import { expect, test } from 'vitest';
import { anaAndBen, pass, refuse, slowly } from './scene';

test('a hidden tab receives a message but reads it only on return', async () => {
  const { server, phone, chatId, benSays } = await anaAndBen();
  await phone.open(chatId);
  phone.services.visibility.set('hidden');
  const { serverAt } = benSays('hi');
  await pass();
  expect(server.payloadsOf('receipt')).toEqual([{ chatId, deliveredUpTo: serverAt, readUpTo: 0 }]);
  expect(phone.chat(chatId).unreadCount).toBe(1);

  phone.services.visibility.set('foreground');
  expect(server.payloadsOf('receipt').at(-1)).toMatchObject({ readUpTo: serverAt });
  expect(phone.chat(chatId).unreadCount).toBe(0);
});

test('a Conversation that another screen covers reads nothing', async () => {
  const { server, phone, chatId, benSays } = await anaAndBen();
  const cover = await phone.open(chatId);
  cover();
  benSays('hi');
  await pass();
  expect(server.payloadsOf('receipt')).toMatchObject([{ readUpTo: 0 }]);
});

test('messages that could not be fetched are not marked read', async () => {
  const { server, phone, chatId, benSays } = await anaAndBen();
  await phone.open(chatId);
  server.answers[`GET /chats/${chatId}/messages`] = refuse('unavailable');
  server.socket.hangUp();
  benSays('hi');
  await pass(5000);
  expect(phone.chat(chatId).unreadCount).toBe(1);
});

test('a burst of messages costs two receipts', async () => {
  const { server, phone, chatId, benSays } = await anaAndBen();
  await phone.open(chatId);
  server.answers.receipt = slowly(100);
  const burst = Array.from({ length: 20 }, () => benSays('hi').serverAt);
  await pass(1000);
  const marks = server.payloadsOf<ReceiptPayload>('receipt').map(({ readUpTo }) => readUpTo);
  expect(marks).toEqual([burst[0], burst[19]]);
});

test('a receipt is sent again after a passing fault, and not after a definite refusal', async () => {
  const { server, benSays } = await anaAndBen();
  server.answers.receipt = refuse('unavailable');
  benSays('hi');
  await pass();
  server.answers.receipt = refuse('not_found');
  await pass(60_000);
  expect(server.payloadsOf('receipt')).toHaveLength(2);
});
