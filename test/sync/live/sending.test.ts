import { quoteOf } from '@linnet/protocol';
import { expect, test } from 'vitest';
import { signUp } from '../../support/client';
import { jpeg } from '../../support/pictures';
import { numbered, phoneOf, withRealServer } from './scene';

const anaAndBen = withRealServer();
const textsHeardBy = (client) => client.heard('message:new').map(({ text }) => text);

test('the retry after a lost ack leaves one bubble on both sides', async () => {
  const { ana, phone, chatId } = await anaAndBen();
  const anasPhone = await phoneOf(ana);
  await phone.open(chatId);
  Object.assign(phone.wire.lose, { acks: 1, messageEvents: 1 });
  phone.send(chatId, 'once', 'and then');
  await expect.poll(() => phone.ticks(chatId)).toEqual(['delivered', 'delivered']);
  expect(phone.texts(chatId)).toEqual(['once', 'and then']);
  expect(anasPhone.texts(chatId)).toEqual(['once', 'and then']);
});

test('two waiting messages and one written as the link returns arrive 1, 2, 3', async () => {
  const { ana, phone, chatId } = await anaAndBen();
  phone.services.hasNetwork.set(false);
  phone.send(chatId, '1', '2');
  phone.account.link.on('up', () => phone.send(chatId, '3'));
  phone.services.hasNetwork.set(true);
  await expect.poll(() => textsHeardBy(ana)).toEqual(['1', '2', '3']);
});

test('an outbox of 500 messages goes out in order', async () => {
  const { ana, phone, chatId } = await anaAndBen();
  phone.services.hasNetwork.set(false);
  phone.send(chatId, ...numbered(1, 500));
  phone.services.hasNetwork.set(true);
  await expect.poll(() => phone.account.outbox.count(), { timeout: 50_000 }).toBe(0);
  await expect.poll(() => textsHeardBy(ana)).toEqual(numbered(1, 500));
});

test('a NUL is left out, 4,000 emoji go whole, and the queue behind them moves', async () => {
  const { ana, phone, chatId } = await anaAndBen();
  const emoji = '🐦'.repeat(4000);
  phone.send(chatId, 'a\0b', emoji, `${emoji}!`, 'next');
  await expect.poll(() => textsHeardBy(ana)).toEqual(['ab', emoji, 'next']);
  expect(phone.unsent(chatId)[0]).toMatchObject({ state: 'failed', text: `${emoji}!` });
});

test('a message refused by a block is sent once on "Tap to retry" after the unblock', async () => {
  const { ana, ben, phone, chatId } = await anaAndBen();
  await ana.call(`PUT /me/blocks/${ben.uid}`);
  phone.send(chatId, 'hello?');
  await expect.poll(() => phone.unsent(chatId)[0].reason).toBe("You can't message this person");

  await ana.call(`DELETE /me/blocks/${ben.uid}`);
  phone.account.outbox.retry(phone.unsent(chatId)[0].messageId);
  await expect.poll(() => phone.ticks(chatId)).toEqual(['sent']);
  expect(await ana.history(chatId)).toMatchObject([{ text: 'hello?' }]);
});

test('a photo reply written offline outlives a restart and the picked file, and can be forwarded', async () => {
  const { ana, ben, phone, chatId, url } = await anaAndBen();
  await ana.send(chatId, 'show me');
  await expect.poll(() => phone.texts(chatId)).toHaveLength(1);
  phone.services.hasNetwork.set(false);
  phone.services.files.set('picked', new Blob([await jpeg(40, 30)]));
  const photo = { uri: 'picked', width: 40, height: 30 };
  const replyTo = quoteOf(phone.messages(chatId)[0]);
  phone.account.outbox.send({ chatId, text: 'here', photo, replyTo });
  phone.send(chatId, 'like it?');
  await expect.poll(() => [...phone.services.store.entries.values()].join()).toContain('kept/');
  phone.services.files.delete('picked');

  await phone.restart();
  phone.services.hasNetwork.set(true);
  await expect.poll(() => phone.account.outbox.count()).toBe(0);
  const [, sent, after] = await ana.history(chatId);
  expect(sent).toMatchObject({ text: 'here', photoWidth: 40, replyTo: { text: 'show me' } });
  expect(after.text).toBe('like it?');
  expect(phone.services.files.size).toBe(0);

  const cy = await signUp(url, 'Cy');
  phone.wire.expire(phone.account.credentials.tokens.getState().token);
  await phone.account.commands.forward(sent, [ben.chatWith(cy)]);
  await expect.poll(() => phone.account.outbox.count()).toBe(0);
  const [copy] = await cy.history(ben.chatWith(cy));
  expect((await cy.request(`GET ${copy.photoUrl}`)).status).toBe(200);
});

test('forwarding a photo that was unsent meanwhile says so, and sends nothing', async () => {
  const { ana, phone, chatId } = await anaAndBen();
  const { path } = await ana.send(chatId, 'look', { photoUrl: await ana.upload(await jpeg()) });
  const [photo] = await ana.history(chatId);
  await ana.call(`DELETE ${path}`);
  await expect(phone.account.commands.forward(photo, [chatId])).rejects.toThrow('unsent');
  expect(phone.account.outbox.count()).toBe(0);
});
