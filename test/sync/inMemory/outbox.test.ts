import { directChatId, type SendPayload } from '@linnet/protocol';
import type { AxiosRequestConfig } from 'axios';
import { expect, test, vi } from 'vitest';
import { silence } from '../../fakes/fakeServer';
import { aUser } from '../../fakes/samples';
import { anaAndBen, pass, refuse, slowly } from './scene';

test('a message shows at once, and is stored before any network call', async () => {
  const { server, phone, chatId } = await anaAndBen();
  let storedWhenSent = '';
  server.answers['message:send'] = (usual) => {
    storedWhenSent = [...phone.services.store.entries.values()].join();
    return usual();
  };
  const { store } = phone.services;
  const setItem = store.setItem.bind(store);
  store.setItem = (key, value) =>
    new Promise((resolve) => setTimeout(() => resolve(setItem(key, value)), 50));

  phone.send(chatId, 'keep me');
  expect(phone.ticks(chatId)).toEqual(['pending']);
  await pass(50);
  expect(storedWhenSent).toContain('keep me');
  expect(phone.ticks(chatId)).toEqual(['sent']);
});

test('text with nothing visible in it is not sent', async () => {
  const { phone, chatId } = await anaAndBen();
  phone.send(chatId, ' \n\u200b ');
  expect(phone.account.outbox.count()).toBe(0);
});

test('after five timeouts a message fails, and "Tap to retry" then sends it once', async () => {
  const { server, phone, chatId, stored } = await anaAndBen();
  server.answers['message:send'] = silence;
  phone.send(chatId, 'hi');
  await pass(50_000);
  expect(phone.ticks(chatId)).toEqual(['pending']);
  await pass(60_000);
  expect(phone.ticks(chatId)).toEqual(['failed']);
  expect(server.payloadsOf('message:send')).toHaveLength(5);

  server.answers['message:send'] = undefined;
  const { messageId } = phone.unsent(chatId)[0];
  phone.account.outbox.retry(messageId);
  phone.account.outbox.retry(messageId);
  await pass();
  expect(server.payloadsOf('message:send')).toHaveLength(6);
  expect(stored()).toEqual(['hi']);
  expect(phone.ticks(chatId)).toEqual(['sent']);
});

test('time offline, and a link that keeps dropping, use no attempts', async () => {
  const { server, phone, chatId } = await anaAndBen();
  server.answers['message:send'] = silence;
  phone.services.hasNetwork.set(false);
  phone.send(chatId, 'hi');
  await pass(3_600_000);
  phone.services.hasNetwork.set(true);
  for (let drop = 0; drop < 8; drop += 1) {
    await pass(2000);
    server.socket.hangUp();
  }
  expect(server.payloadsOf('message:send')).toHaveLength(8);
  expect(phone.unsent(chatId)).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test('a refused message fails at once with the reason, holds up nothing, and can be discarded', async () => {
  const { server, phone, chatId, stored } = await anaAndBen();
  server.answers['message:send'] = (usual, { text }: SendPayload) =>
    text === 'one' ? refuse('forbidden', 'Not that')() : usual();
  phone.send(chatId, 'one', 'two');
  await pass();
  expect(stored()).toEqual(['two']);
  expect(phone.unsent(chatId)).toMatchObject([{ state: 'failed', reason: 'Not that' }]);

  phone.account.outbox.discard(phone.unsent(chatId)[0].messageId);
  await pass();
  await phone.restart();
  expect(phone.unsent(chatId)).toEqual([]);
});

test('being told "too fast" only slows the outbox down', async () => {
  const { server, phone, chatId, stored } = await anaAndBen();
  server.answers['message:send'] = refuse('too_fast');
  phone.send(chatId, 'one', 'two');
  await pass(10_000);
  expect(server.payloadsOf('message:send').length).toBeLessThanOrEqual(41);
  server.answers['message:send'] = undefined;
  await pass(1000);
  expect(stored()).toEqual(['one', 'two']);
});

test('a stuck message holds up the later ones of its chat, and no other chat', async () => {
  const { server, phone, chatId, stored } = await anaAndBen();
  const otherChatId = server.addChat(aUser('cy'));
  server.answers['message:send'] = (usual, { text }: SendPayload) =>
    text === 'stuck' ? silence() : usual();
  phone.send(chatId, 'stuck', 'behind it');
  phone.send(otherChatId, 'elsewhere');
  await pass(30_000);
  expect(stored()).toEqual(['elsewhere']);
});

test('a message confirmed by a fetch before its ack never has a pending twin', async () => {
  const { server, phone, chatId, benSays } = await anaAndBen();
  await phone.open(chatId);
  vi.spyOn(server.socket, 'push').mockImplementationOnce(() => {});
  server.answers['message:send'] = slowly(5000);
  phone.send(chatId, 'mine');
  await pass();
  expect(phone.ticks(chatId)).toEqual(['pending']);

  benSays('his');
  await pass();
  expect(phone.texts(chatId)).toEqual(['mine', 'his']);
  await pass(5000);
  expect(phone.texts(chatId)).toEqual(['mine', 'his']);
});

test('a failed message that turns up from the server after all becomes sent', async () => {
  const { server, phone, chatId } = await anaAndBen();
  server.answers['message:send'] = refuse('unavailable');
  phone.send(chatId, 'hi');
  await pass(20_000);
  expect(phone.ticks(chatId)).toEqual(['failed']);

  server.post({ ...server.payloadsOf<SendPayload>('message:send')[0], senderId: server.me.uid });
  await pass();
  expect(phone.ticks(chatId)).toEqual(['sent']);
});

test('messages keep their order when the clock is set back, across a restart too', async () => {
  const { phone, chatId, stored } = await anaAndBen();
  phone.services.hasNetwork.set(false);
  phone.send(chatId, 'one');
  vi.setSystemTime(Date.now() - 3_600_000);
  phone.send(chatId, 'two');
  await pass();
  await phone.restart();
  phone.send(chatId, 'three');
  phone.services.hasNetwork.set(true);
  await pass();
  expect(stored()).toEqual(['one', 'two', 'three']);
});

test('a first message keeps its chat in the list until it is sent or discarded', async () => {
  const { server, phone } = await anaAndBen();
  const cy = aUser('cy');
  const chatId = directChatId(server.me.uid, cy.uid);
  server.answers['message:send'] = refuse('forbidden');
  phone.account.cache.meetUsers([cy]);
  phone.send(chatId, 'hello');
  await pass(1000);
  await phone.restart();
  await pass();
  expect(phone.account.cache.chats()[0].id).toBe(chatId);
  expect(phone.account.cache.user(cy.uid)).toEqual(cy);

  const lost = phone.record('chatLost');
  phone.account.outbox.discard(phone.unsent(chatId)[0].messageId);
  expect(phone.chat(chatId)).toBeUndefined();
  expect(lost).toEqual([]);
});

test('an upload shows its progress, and times out only when that stops', async () => {
  const { server, phone, chatId } = await anaAndBen();
  server.answers['POST /media'] = silence;
  phone.services.files.set('picked', new Blob(['jpeg']));
  phone.account.outbox.send({ chatId, text: '', photo: { uri: 'picked', width: 4, height: 3 } });
  await pass();
  const [{ onUploadProgress }] = server.payloadsOf<AxiosRequestConfig>('POST /media');

  for (const progress of [0.25, 0.5]) {
    await pass(9000);
    onUploadProgress({ progress });
    expect(Object.values(phone.account.outbox.uploads.getState())).toEqual([progress]);
  }
  expect(phone.unsent(chatId)).toMatchObject([{ attempts: 0 }]);
  await pass(10_000);
  expect(phone.unsent(chatId)).toMatchObject([{ attempts: 1 }]);
});
