import { expect, test } from 'vitest';
import { signUp } from '../../support/client';
import { phoneOf, sendAll, withRealServer } from './scene';

const anaAndBen = withRealServer();

test('reading a chat on one device clears its badge on the other', async () => {
  const { ana, ben, phone, chatId } = await anaAndBen();
  const tablet = await phoneOf(ben);
  await ana.send(chatId, 'hi');
  await expect.poll(() => tablet.chat(chatId)?.unreadCount).toBe(1);
  await phone.open(chatId);
  await expect.poll(() => tablet.chat(chatId).unreadCount).toBe(0);
});

test('what was delivered can be read offline, and the sender learns of it after a restart', async () => {
  const { ana, phone, chatId } = await anaAndBen();
  const anasPhone = await phoneOf(ana);
  anasPhone.send(chatId, 'one', 'two');
  await expect.poll(() => anasPhone.ticks(chatId)).toEqual(['delivered', 'delivered']);

  phone.services.hasNetwork.set(false);
  await phone.open(chatId);
  expect(phone.texts(chatId)).toEqual(['one', 'two']);
  expect(phone.chat(chatId).unreadCount).toBe(0);
  await phone.storeEverything();
  await phone.restart();
  phone.services.hasNetwork.set(true);
  await expect.poll(() => anasPhone.ticks(chatId)).toEqual(['read', 'read']);
});

test("a group's ticks follow its slowest member", async () => {
  const { ana, ben, phone, url } = await anaAndBen();
  const cy = await signUp(url, 'Cy');
  const groupId = await ben.createGroup('Trip', [ana, cy]);
  await (await phoneOf(ana)).open(groupId);
  phone.send(groupId, 'x');
  const anasMarks = () => phone.chat(groupId)?.receipts.find(({ uid }) => uid === ana.uid);
  const { serverAt } = await ana.hear('message:new', ({ text }) => text === 'x');
  await expect.poll(anasMarks).toMatchObject({ readUpTo: serverAt });
  expect(phone.ticks(groupId)).toEqual(['sent']);

  const cysPhone = await phoneOf(cy);
  await expect.poll(() => phone.ticks(groupId)).toEqual(['delivered']);
  await cysPhone.open(groupId);
  await expect.poll(() => phone.ticks(groupId)).toEqual(['read']);
});

test('an unsend lowers the badge, and a reaction neither raises it nor reorders the list', async () => {
  const { ana, ben, phone, chatId, url } = await anaAndBen();
  const [kept, unsent] = await sendAll(ana, chatId, ['one', 'two']);
  const groupId = await ana.createGroup('Trip', [ben, await signUp(url, 'Cy')]);
  await ana.call(`PUT ${kept.path}/reaction`, { emoji: '👍' });
  await ana.call(`DELETE ${unsent.path}`);
  await expect
    .poll(() => phone.account.cache.chats())
    .toMatchObject([
      { id: groupId, unreadCount: 0 },
      { id: chatId, unreadCount: 1, lastMessageText: '' },
    ]);
});

test('someone with two devices stays online until the last one closes', async () => {
  const { ana, phone, chatId } = await anaAndBen();
  const anasTablet = await phoneOf(ana);
  await anasTablet.engine.stop();
  await ana.send(chatId, 'still here');
  await expect.poll(() => phone.account.cache.user(ana.uid)?.online).toBe(true);
  ana.socket.disconnect();
  await expect.poll(() => phone.account.cache.user(ana.uid).online).toBe(false);
});
