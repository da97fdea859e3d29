import { quoteOf } from '@linnet/protocol';
import { expect, test } from 'vitest';
import { signIn, signUp } from '../../support/client';
import { phoneOf, withRealServer } from './scene';

const anaAndBen = withRealServer();

test.each(['connected', 'offline'])('a member removed while %s loses the chat', async (state) => {
  const { ana, ben, phone, url } = await anaAndBen();
  const groupId = await ana.createGroup('Trip', [ben, await signUp(url, 'Cy')]);
  await ana.send(groupId, 'members only');
  await expect.poll(() => phone.texts(groupId)).toEqual(['members only']);
  const lost = phone.record('chatLost');

  phone.services.hasNetwork.set(state === 'connected');
  await ana.call(`DELETE /chats/${groupId}/members/${ben.uid}`);
  phone.services.hasNetwork.set(true);
  await expect.poll(() => lost).toEqual([groupId]);
  expect(await phone.storeEverything()).not.toMatch(/members only|Trip/);

  phone.send(groupId, 'wait!');
  await expect
    .poll(() => phone.unsent(groupId))
    .toMatchObject([{ text: 'wait!', state: 'failed' }]);
});

test("a link to someone else's group closes its Conversation", async () => {
  const { ana, phone, url } = await anaAndBen();
  const groupId = await ana.createGroup('Trip', [await signUp(url, 'Cy'), await signUp(url, 'Di')]);
  const lost = phone.record('chatLost');
  await phone.open(groupId);
  expect(lost).toEqual([groupId]);
});

test.each(['connected', 'offline'])(
  'nothing of a deleted account is left on a phone that was %s',
  async (state) => {
    const { ana, phone, chatId } = await anaAndBen();
    await ana.send(chatId, 'her secret');
    phone.send(chatId, 'his own');
    await expect.poll(() => phone.ticks(chatId)).toEqual(['sent']);
    const traces = new RegExp(`her secret|"Ana"|${ana.me.username}|${ana.me.photoUrl}`);
    expect(await phone.storeEverything()).toMatch(traces);

    phone.services.files.set('cache/her-photo', new Blob());

    phone.services.hasNetwork.set(state === 'connected');
    await (await phoneOf(ana)).engine.deleteAccount();
    phone.services.hasNetwork.set(true);
    await expect.poll(() => phone.texts(chatId)).toEqual(['his own']);
    expect(phone.chat(chatId).title).toBe('Deleted user');
    expect(await phone.storeEverything()).not.toMatch(traces);
    expect(phone.services.files.size).toBe(0);
  },
);

test("a reply that is waiting loses its quote of a deleted person, and keeps its writer's text", async () => {
  const { ana, phone, chatId } = await anaAndBen();
  await ana.send(chatId, 'her secret');
  await expect.poll(() => phone.texts(chatId)).toHaveLength(1);
  phone.services.hasNetwork.set(false);
  phone.account.outbox.send({
    chatId,
    text: 'his reply',
    replyTo: quoteOf(phone.messages(chatId)[0]),
  });

  await ana.call('DELETE /me');
  phone.services.hasNetwork.set(true);
  await expect.poll(() => phone.texts(chatId)).toEqual(['his reply']);
  expect(await phone.storeEverything()).not.toContain('her secret');
});

test('deleting the account returns each of its devices to Sign-in', async () => {
  const { ben, phone, chatId } = await anaAndBen();
  const tablet = await phoneOf(ben);
  phone.account.drafts.set(chatId, 'half a thought');
  await phone.engine.deleteAccount();
  expect(phone.status).toBe('signedOut');
  expect([...phone.services.store.entries.keys()].join()).not.toContain(ben.uid);
  await expect.poll(() => tablet.status).toBe('signedOut');
});

test('a newcomer who quits during Profile Setup returns to it, and connects once it is saved', async () => {
  const { url } = await anaAndBen();
  const phone = await phoneOf(await signIn(url, 'newcomer@example.com'));
  await phone.restart();
  expect(phone.engine.session.getState()).toMatchObject({
    status: 'signedIn',
    me: { username: null },
  });

  await phone.account.commands.saveProfile({ username: 'newcomer' });
  await expect.poll(() => phone.account.cache.chats()).toEqual([]);
  phone.services.hasNetwork.set(false);
  await phone.restart();
  expect(phone.engine.session.getState().me.username).toBe('newcomer');
});
