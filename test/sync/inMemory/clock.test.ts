import { expect, test, vi } from 'vitest';
import { silence } from '../../fakes/fakeServer';
import { aUser } from '../../fakes/samples';
import { anaAndBen, pass, refuse, slowly } from './scene';

test('events in order need no fetch, and one heard twice counts once', async () => {
  const { server, phone, chatId, benSays } = await anaAndBen();
  server.calls.length = 0;
  const first = benSays('one');
  benSays('two');
  server.socket.push('message:new', { ...first, prevAt: 0 });
  await pass();
  expect(phone.texts(chatId)).toEqual(['one', 'two']);
  expect(phone.chat(chatId)).toMatchObject({ lastMessageText: 'two', unreadCount: 2 });
  expect(server.calls.filter(({ name }) => name.startsWith('GET'))).toEqual([]);
});

test('the event after a lost one brings what was missed', async () => {
  const { server, phone, chatId, benSays } = await anaAndBen();
  benSays('one');
  vi.spyOn(server.socket, 'push').mockImplementationOnce(() => {});
  benSays('two');
  benSays('three');
  await pass();
  expect(phone.texts(chatId)).toEqual(['one', 'two', 'three']);
  expect(phone.chat(chatId).unreadCount).toBe(3);
});

test('a chat that begins while the list is in flight is not dropped by it', async () => {
  const { server, phone } = await anaAndBen();
  server.answers['GET /chats'] = slowly(3000);
  server.socket.hangUp();
  await pass(1000);
  const cy = aUser('cy');
  const { chatId } = server.post({ chatId: server.addChat(cy), senderId: cy.uid });
  await pass(3000);
  expect(phone.account.cache.chats()[0]).toMatchObject({ id: chatId, unreadCount: 1 });
});

test('a message that arrives while an older page loads is kept, and no bubble is remade', async () => {
  const { server, phone, chatId, benSays, stored } = await anaAndBen();
  server.socket.hangUp();
  for (let count = 1; count <= 70; count += 1) benSays(`${count}`);
  await pass(1000);
  await phone.open(chatId);
  const shown = phone.messages(chatId);
  expect(shown).toHaveLength(50);

  server.answers[`GET /chats/${chatId}/messages`] = slowly(3000);
  void phone.account.pages.loadOlder(chatId);
  await pass(1000);
  benSays('71');
  await pass(3000);
  expect(phone.texts(chatId)).toEqual(stored());
  expect(shown.every((message) => phone.messages(chatId).includes(message))).toBe(true);
});

test("one chat's slow page does not delay another chat's messages", async () => {
  const { server, phone, chatId, benSays } = await anaAndBen();
  const cy = aUser('cy');
  server.socket.hangUp();
  const slowChatId = server.post({ chatId: server.addChat(cy), senderId: cy.uid }).chatId;
  await pass(1000);
  server.answers[`GET /chats/${slowChatId}/messages`] = silence;
  void phone.open(slowChatId);
  benSays('hi');
  await pass();
  expect(phone.texts(chatId)).toEqual(['hi']);
});

test('a catch-up that fails is tried again without a reconnect', async () => {
  const { server, phone, chatId, benSays } = await anaAndBen();
  benSays('one');
  server.answers[`GET /chats/${chatId}/changes`] = refuse('unavailable');
  server.socket.hangUp();
  benSays('two');
  await pass(20_000);
  expect(phone.texts(chatId)).toEqual(['one']);

  server.answers[`GET /chats/${chatId}/changes`] = undefined;
  await pass(8000);
  expect(phone.texts(chatId)).toEqual(['one', 'two']);
});

test('with 1,000 chats a connect makes one list call, and leaves unchanged rows as they were', async () => {
  const { server, phone } = await anaAndBen();
  server.socket.hangUp();
  for (let count = 0; count < 1000; count += 1) {
    const person = aUser(`person${count}`);
    server.post({ chatId: server.addChat(person), senderId: person.uid });
  }
  server.calls.length = 0;
  await pass(1000);
  const fetches = server.calls.map(({ name }) => name).filter((name) => name.startsWith('GET'));
  expect(fetches).toEqual(['GET /chats', 'GET /me']);
  expect(server.payloadsOf('receipt')).toHaveLength(1000);

  const rows = phone.account.cache.chats();
  server.socket.hangUp();
  await pass(1000);
  expect(phone.account.cache.chats().every((row, place) => row === rows[place])).toBe(true);
});

test('a busy chat keeps every message while it is open, and about a page while it is not', async () => {
  const { phone, chatId, benSays, stored } = await anaAndBen();
  async function chatter() {
    for (let count = 0; count < 300; count += 1) {
      benSays(`${count}`);
      await pass();
    }
  }
  const leave = await phone.open(chatId);
  await chatter();
  expect(phone.texts(chatId)).toEqual(stored());

  leave();
  await chatter();
  const held = phone.texts(chatId);
  expect(held.length).toBeLessThanOrEqual(100);
  expect(held).toEqual(stored().slice(-held.length));
});
