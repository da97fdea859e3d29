import { tickState } from '@linnet/protocol';
import { expect, test } from 'vitest';
import { caughtUp, setScene } from './scene';

const { people, pair, group } = setScene();
const receiptOf = async (client, chatId) =>
  (await client.chat(chatId)).receipts.find(({ uid }) => uid === client.uid);

test('marks only rise, stop at the newest message, and reading implies delivery', async () => {
  const { ana, ben, chatId } = await pair();
  const { serverAt } = await ana.send(chatId, 'hi');
  await ben.emit('receipt', { chatId, readUpTo: serverAt + 99_999 });
  await ben.emit('receipt', { chatId, deliveredUpTo: 1, readUpTo: 1 });

  const marks = { uid: ben.uid, deliveredUpTo: serverAt, readUpTo: serverAt };
  expect(await receiptOf(ben, chatId)).toMatchObject(marks);
  await caughtUp(ana);
  expect(ana.heard('receipt:update')).toEqual([
    { chatId, receipts: [expect.objectContaining(marks)] },
  ]);
});

test("in one batch, members' receipts reach the writer alone, and an outsider's is refused", async () => {
  const { ana, ben, cleo, chatId } = await group();
  const [dev] = await people('Dev');
  const { serverAt } = await ana.send(chatId, 'hi');
  // What follows a first receipt gathers into one batch.
  await ben.emit('receipt', { chatId, deliveredUpTo: 1 });
  const [outsider] = await Promise.all([
    dev.emit('receipt', { chatId, readUpTo: serverAt }),
    ben.emit('receipt', { chatId, deliveredUpTo: serverAt }),
    cleo.emit('receipt', { chatId, readUpTo: serverAt }),
  ]);
  expect(outsider).toMatchObject({ code: 'not_found' });

  await Promise.all([ana, ben, dev].map(caughtUp));
  const heardOf = (client) =>
    client
      .heard('receipt:update')
      .flatMap(({ receipts }) => receipts)
      .filter(({ deliveredUpTo }) => deliveredUpTo === serverAt)
      .map(({ uid, readUpTo }) => [uid, readUpTo]);
  expect(Object.fromEntries(heardOf(ana))).toEqual({ [ben.uid]: 0, [cleo.uid]: serverAt });
  expect(heardOf(ben)).toEqual([[ben.uid, 0]]);
  expect(heardOf(dev)).toEqual([]);
});

test('reading on one device lowers the count on the other', async () => {
  const { ana, ben, chatId } = await pair();
  const tablet = await (await ben.otherDevice()).connect();
  const first = await ana.send(chatId, 'one');
  await ana.send(chatId, 'two');
  await ben.emit('receipt', { chatId, readUpTo: first.serverAt });
  expect(await tablet.hear('receipt:update')).toMatchObject({ unreadCount: 1 });
});

test('unread leaves out own, system and unsent messages', async () => {
  const { ana, ben, chatId } = await group();
  await ana.send(chatId, 'counts');
  await ben.send(chatId, 'own');
  await ana.call(`DELETE ${(await ana.send(chatId, 'oops')).path}`);
  expect((await ben.chat(chatId)).unreadCount).toBe(1);
});

test('a newcomer sees the history, but it is not unread and sets no ticks back', async () => {
  const { ana, ben, cleo, chatId } = await group();
  const [dev] = await people('Dev');
  const { serverAt, path } = await ana.send(chatId, 'before');
  await Promise.all(
    [ben, cleo].map((member) => member.emit('receipt', { chatId, readUpTo: serverAt })),
  );
  await ana.call(`POST /chats/${chatId}/members`, { uids: [dev.uid] });

  expect(await dev.history(chatId)).toHaveLength(3);
  expect((await dev.chat(chatId)).unreadCount).toBe(0);
  expect(tickState({ senderId: ana.uid, serverAt }, (await ana.chat(chatId)).receipts)).toBe(
    'read',
  );
  expect((await ana.call(`GET ${path}/receipts`)).receipts.map(({ uid }) => uid)).toEqual([
    ben.uid,
    cleo.uid,
  ]);
});

test('Message Info keeps the time when each mark first passed the message', async () => {
  const { ana, ben, cleo, chatId } = await group();
  const info = async ({ path }) => (await ana.call(`GET ${path}/receipts`)).receipts;
  const first = await ana.send(chatId, 'one');
  await ben.emit('receipt', { chatId, deliveredUpTo: first.serverAt });
  const [{ deliveredAt }] = await info(first);

  const second = await ana.send(chatId, 'two');
  await ben.emit('receipt', { chatId, readUpTo: second.serverAt });
  const [{ readAt }] = await info(second);

  expect(readAt).toBeGreaterThan(deliveredAt);
  expect(await info(first)).toEqual([
    { uid: ben.uid, deliveredAt, readAt },
    { uid: cleo.uid, deliveredAt: null, readAt: null },
  ]);
});
