import { expect, test } from 'vitest';
import { jpeg } from '../support/pictures';
import { caughtUp, setScene } from './scene';

const { server, pair, group } = setScene();

test('an edit is marked, keeps its place, and shows in quotes and the preview', async () => {
  const { ana, ben, chatId } = await pair();
  const typo = await ana.send(chatId, 'helo');
  const reply = await ben.send(chatId, 'what', { replyToId: typo.id });
  await ana.call(`PATCH ${typo.path}`, { text: 'hello' });
  await ben.call(`PATCH ${reply.path}`, { text: 'ah' });

  expect(await ben.hear('message:update')).toMatchObject({
    text: 'hello',
    serverAt: typo.serverAt,
    prevAt: reply.serverAt,
    editedAt: expect.any(Number),
  });
  expect(await ben.chat(chatId)).toMatchObject({
    lastMessageText: 'ah',
    lastMessageAt: reply.serverAt,
    lastMessage: { replyTo: { text: 'hello' } },
  });
});

test('unsent content is gone from the database, quotes, reports and disk, for good', async () => {
  const { ana, ben, chatId } = await pair();
  const { id, path, photoUrl } = await ana.send(chatId, 'regrettable', {
    photoUrl: await ana.upload(await jpeg()),
  });
  await ben.send(chatId, 'oh', { replyToId: id });
  await ben.call('POST /reports', { uid: ana.uid, messageId: id, reason: 'Rude' });
  expect(await server.storage.search(['regrettable', photoUrl])).toEqual([
    'messages',
    'photos',
    'the media folder',
  ]);

  const unsent = await ana.call(`DELETE ${path}`);
  expect(await ana.call(`DELETE ${path}`)).toEqual(unsent);
  expect(await server.storage.search(['regrettable', photoUrl])).toEqual([]);
  expect(await ben.history(chatId)).toMatchObject([
    { unsent: true, text: '' },
    { replyTo: { unsent: true, text: '', hasPhoto: false } },
  ]);
  await expect(ana.call(`PATCH ${path}`, { text: 'back' })).rejects.toThrow('unsent');
  await expect(ben.call(`PUT ${path}/reaction`, { emoji: '👍' })).rejects.toThrow('unsent');
});

test('a person has one reaction, which neither reorders the list nor counts as unread', async () => {
  const { ana, ben, cleo, chatId } = await group();
  const { path, serverAt } = await ana.send(chatId, 'news');
  await ben.call(`PUT ${path}/reaction`, { emoji: '👍' });
  await cleo.call(`PUT ${path}/reaction`, { emoji: '👍' });
  await ben.call(`PUT ${path}/reaction`, { emoji: '❤️' });
  await cleo.call(`DELETE ${path}/reaction`);
  await cleo.call(`DELETE ${path}/reaction`);

  await caughtUp(ana);
  expect(ana.heard('message:update')).toHaveLength(4);
  const chat = await ana.chat(chatId);
  expect(chat.lastMessage.reactions).toEqual({ [ben.uid]: '❤️' });
  expect(chat).toMatchObject({ lastMessageAt: serverAt, unreadCount: 0 });
});

test('a change that is not allowed is refused, and nothing changes', async () => {
  const { ana, ben, chatId } = await group();
  const { id, path } = await ana.send(chatId, 'mine');
  const elsewhere = await ana.send(ana.chatWith(ben), 'private');
  const before = await ana.history(chatId);

  const attempts = [
    ['forbidden', () => ben.call(`PATCH ${path}`, { text: 'his' })],
    ['forbidden', () => ben.call(`DELETE ${path}`)],
    ['forbidden', () => ana.call(`DELETE ${path.replace(id, before[0].id)}`)],
    ['not_found', () => ana.call(`DELETE ${path.replace(id, elsewhere.id)}`)],
    ['bad_input', () => ana.call(`PATCH ${path}`, { text: ' ' })],
    ['bad_input', () => ben.call(`PUT ${path}/reaction`, { emoji: '👍👍' })],
    ['bad_input', () => ana.send(chatId, 'see', { replyToId: elsewhere.id })],
  ];
  for (const [code, attempt] of attempts) await expect(attempt()).rejects.toMatchObject({ code });
  expect(await ana.history(chatId)).toEqual(before);
});
