import { expect, onTestFinished, test, vi } from 'vitest';
import { aUser } from '../../fakes/samples';
import { anaAndBen, pass, refuse } from './scene';

const MEGABYTE = 1024 * 1024;

test('messages written offline survive a force-quit, with clocks, and go out later', async () => {
  const { phone, chatId, stored } = await anaAndBen();
  phone.services.hasNetwork.set(false);
  phone.send(chatId, 'one', 'two');
  await pass();
  await phone.restart();
  expect(phone.texts(chatId)).toEqual(['one', 'two']);
  expect(phone.ticks(chatId)).toEqual(['pending', 'pending']);

  phone.services.hasNetwork.set(true);
  await pass();
  expect(stored()).toEqual(['one', 'two']);
});

test('each chat has only its own draft, also after a restart', async () => {
  const { phone } = await anaAndBen();
  phone.account.drafts.set('ben', 'Dear Ben');
  phone.account.drafts.set('cy', 'Dear Cy');
  phone.account.drafts.set('di', 'Dear Di');
  phone.account.drafts.set('di', '');
  await pass();
  await phone.restart();
  expect(phone.account.drafts.store.getState()).toEqual({ ben: 'Dear Ben', cy: 'Dear Cy' });
});

test('the app opens from its cache a year later, however often a fetch has failed', async () => {
  const { server, phone, ben, chatId, benSays } = await anaAndBen();
  benSays('one');
  benSays('two');
  server.answers['GET /chats'] = refuse('unavailable');
  server.socket.hangUp();
  await pass(60_000);
  phone.services.hasNetwork.set(false);
  vi.setSystemTime(Date.now() + 365 * 86_400_000);
  await phone.restart();
  await phone.open(chatId);
  expect(phone.texts(chatId)).toEqual(['one', 'two']);
  expect(phone.account.cache.user(ben.uid)).toEqual(ben);
});

test('going to the background stores the cache at once, even after the clock was set back', async () => {
  const { phone, chatId, benSays } = await anaAndBen();
  await pass(1000);
  vi.setSystemTime(Date.now() - 3_600_000);
  benSays('hi');
  await pass();
  phone.services.visibility.set('background');
  await pass();
  phone.services.hasNetwork.set(false);
  await phone.restart();
  expect(phone.texts(chatId)).toEqual(['hi']);
});

test("300 chats with long histories fit Android's limits, and the app opens offline", async () => {
  const { server, phone } = await anaAndBen();
  const longText = '🐦'.repeat(4000);
  const people = Array.from({ length: 300 }, (_, count) => aUser(`person${count}`));
  const chatIds = people.map((person) => server.addChat(person));
  server.socket.hangUp();
  for (const [place, chatId] of chatIds.entries()) {
    for (let count = 1; count <= 60; count += 1) {
      const text = count % 20 === 0 ? longText : 'An ordinary message';
      server.post({ chatId, senderId: people[place].uid, text });
    }
    vi.setSystemTime(Date.now() + 1000);
  }
  await pass(1000);
  for (const chatId of chatIds) await phone.open(chatId);
  await pass(5000);
  expect(phone.services.store.bytes).toBeLessThan(2 * MEGABYTE);

  phone.services.hasNetwork.set(false);
  await phone.restart();
  expect(phone.account.cache.chats()).toHaveLength(301);
  expect(people.map(({ uid }) => phone.account.cache.user(uid))).toEqual(people);
  expect(phone.messages(chatIds.at(-1))).toHaveLength(50);

  await phone.open(chatIds[0]);
  expect(phone.chat(chatIds[0]).lastMessageText).toBe(`${'🐦'.repeat(140)}…`);
  expect(phone.texts(chatIds[0])).toEqual([]);
  phone.services.hasNetwork.set(true);
  await pass();
  await phone.open(chatIds[0]);
  expect(phone.texts(chatIds[0]).at(-1)).toBe(longText);
});

test('in a full store the cache makes room for typed text', async () => {
  const { phone, chatId } = await anaAndBen();
  await pass(1000);
  phone.services.store.capacity = phone.services.store.bytes;
  phone.services.hasNetwork.set(false);
  phone.send(chatId, 'keep me');
  phone.account.drafts.set(chatId, 'and me');
  await pass(5000);
  await phone.restart();
  expect(phone.texts(chatId)).toEqual(['keep me']);
  expect(phone.account.drafts.store.getState()).toEqual({ [chatId]: 'and me' });
});

test('when nothing can be stored the person is told once, and the messages still go out', async () => {
  const { phone, chatId, stored } = await anaAndBen();
  const problems = phone.record('problem');
  phone.services.store.capacity = 0;
  phone.services.hasNetwork.set(false);
  phone.send(chatId, 'one', 'two');
  await pass(5000);
  expect(problems).toEqual([expect.stringMatching(/Storage is full/)]);

  phone.services.hasNetwork.set(true);
  await pass();
  expect(stored()).toEqual(['one', 'two']);
});

test.each([
  ['cut short', (json) => json.slice(0, 100)],
  ['of another shape', (json) => json.replaceAll('"receipts"', '"marks"')],
])('a cache that is %s is fetched again, and the outbox is untouched', async (_, spoil) => {
  // The persister reports what it drops.
  for (const level of ['error', 'warn']) vi.spyOn(console, level).mockImplementation(() => {});
  onTestFinished(() => void vi.restoreAllMocks());
  const { phone, ben, chatId, stored } = await anaAndBen();
  phone.services.hasNetwork.set(false);
  phone.send(chatId, 'keep me');
  await pass(1000);
  const { entries } = phone.services.store;
  for (const [key, json] of entries) if (key.endsWith('/cache')) entries.set(key, spoil(json));
  await phone.restart();
  expect(phone.status).toBe('signedIn');
  expect(phone.account.cache.user(ben.uid)).toBeUndefined();

  phone.services.hasNetwork.set(true);
  await pass();
  expect(stored()).toEqual(['keep me']);
  expect(phone.chat(chatId).lastMessageText).toBe('keep me');
});

test('a message that cannot be read at one start is still there at the next', async () => {
  const { phone, chatId } = await anaAndBen();
  phone.services.hasNetwork.set(false);
  phone.send(chatId, 'first', 'second');
  await pass();
  phone.services.store.isReadable = (_, json) => !json.includes('first');
  await phone.restart();
  phone.send(chatId, 'third');
  expect(phone.texts(chatId)).toEqual(['second', 'third']);
  await pass();

  phone.services.store.isReadable = () => true;
  await phone.restart();
  expect(phone.texts(chatId)).toEqual(['first', 'second', 'third']);
});
