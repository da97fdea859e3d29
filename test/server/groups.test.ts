import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { jpeg } from '../support/pictures';
import { caughtUp, setScene } from './scene';

const { server, people, group, crowd } = setScene();
const eventsIn = async (client, chatId) => (await client.history(chatId)).map(({ event }) => event);
const leave = (client, chatId) => client.call(`DELETE /chats/${chatId}/members/${client.uid}`);

test('Create sent twice makes one group, and nobody else can use its id', async () => {
  const [ana, ben, cleo] = await people('Ana', 'Ben', 'Cleo');
  const body = {
    id: randomUUID(),
    title: ' Trip ',
    memberIds: [ben.uid, cleo.uid],
    photoUrl: await ana.upload(await jpeg()),
  };
  const [first, second] = await Promise.all([
    ana.call('POST /chats', body),
    ana.call('POST /chats', body),
  ]);

  expect(second.chat).toEqual(first.chat);
  expect(first.chat).toMatchObject({
    title: 'Trip',
    photoUrl: body.photoUrl,
    adminIds: { [ana.uid]: true },
  });
  expect(await eventsIn(ben, body.id)).toEqual([
    { type: 'created', uids: body.memberIds, title: 'Trip' },
  ]);
  await expect(
    ben.call('POST /chats', { ...body, memberIds: [ana.uid, cleo.uid] }),
  ).rejects.toMatchObject({ code: 'conflict' });
});

test('a group needs two other people who exist', async () => {
  const [ana, ben] = await people('Ana', 'Ben');
  for (const others of [[ben], [ben, ben], [ben, ana]]) {
    await expect(ana.createGroup('Trip', others)).rejects.toThrow('at least 2 other members');
  }
  await expect(ana.createGroup('Trip', [ben, { uid: randomUUID() }])).rejects.toMatchObject({
    code: 'not_found',
  });
  expect((await ben.call('GET /chats')).chats).toEqual([]);
});

test('each change posts one system message, and repeating it posts none', async () => {
  const { ana, ben, chatId } = await group();
  const [dev] = await people('Dev');
  const photoUrl = await ana.upload(await jpeg());
  for (let round = 0; round < 2; round++) {
    await ana.call(`PATCH /chats/${chatId}`, { title: 'Lisbon', photoUrl });
    await ana.call(`POST /chats/${chatId}/members`, { uids: [dev.uid, ben.uid] });
    await ana.call(`PUT /chats/${chatId}/admins/${ben.uid}`);
  }
  expect((await eventsIn(ben, chatId)).slice(1)).toEqual([
    { type: 'renamed', uids: [], title: 'Lisbon' },
    { type: 'photo_changed', uids: [] },
    { type: 'added', uids: [dev.uid] },
    { type: 'promoted', uids: [ben.uid] },
  ]);
  await caughtUp(dev);
  expect(dev.events[0].name).toBe('chat:update');
  expect(dev.heard('chat:update').at(-1).chat).toEqual(await dev.chat(chatId));
});

test("a removed member's open socket gets nothing more, and can send nothing", async () => {
  const { ana, ben, cleo, chatId } = await group();
  await ana.call(`DELETE /chats/${chatId}/members/${cleo.uid}`);
  await cleo.hear('chat:update', ({ chat }) => chat === null);
  cleo.events.length = 0;

  const { serverAt } = await ana.send(chatId, 'secret');
  await ben.emit('typing', { chatId });
  await ben.emit('receipt', { chatId, readUpTo: serverAt });
  await caughtUp(cleo);
  expect(cleo.events.map(({ name }) => name)).toEqual(['user:update']);
  await expect(cleo.send(chatId, 'hello?')).rejects.toMatchObject({ code: 'not_found' });
});

test('a removed member hears no receipts for the messages they left behind', async () => {
  const { ana, ben, cleo, chatId } = await group();
  const { serverAt } = await cleo.send(chatId, 'bye');
  await ana.call(`DELETE /chats/${chatId}/members/${cleo.uid}`);
  await ben.emit('receipt', { chatId, readUpTo: serverAt });
  await caughtUp(cleo);
  expect(cleo.heard('receipt:update')).toEqual([]);
});

test('the last admin leaving promotes the longest-standing member; rejoining starts again', async () => {
  const { ana, ben, cleo, chatId } = await group();
  await leave(ben, chatId);
  await ana.call(`POST /chats/${chatId}/members`, { uids: [ben.uid] });
  await leave(ana, chatId);
  expect((await ben.chat(chatId)).adminIds).toEqual({ [cleo.uid]: true });
  expect((await eventsIn(ben, chatId)).slice(-2)).toEqual([
    { type: 'left', uids: [ana.uid] },
    { type: 'succeeded', uids: [cleo.uid] },
  ]);
});

test('an empty group is deleted, with its messages and photos', async () => {
  const { ana, ben, cleo, chatId } = await group();
  const { photoUrl } = await ben.send(chatId, 'look', { photoUrl: await ben.upload(await jpeg()) });
  for (const member of [ana, ben, cleo]) await leave(member, chatId);
  expect(await server.storage.search([chatId, photoUrl])).toEqual([]);
});

test('a 101st member is refused', async () => {
  const [ana, extra, ...others] = await crowd(101);
  await expect(ana.createGroup('Crowd', [extra, ...others])).rejects.toThrow('at most 100 members');
  const chatId = await ana.createGroup('Crowd', others);
  await expect(ana.call(`POST /chats/${chatId}/members`, { uids: [extra.uid] })).rejects.toThrow(
    'at most 100 members',
  );
  expect((await ana.chat(chatId)).receipts).toHaveLength(100);
});
