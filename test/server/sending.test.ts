import { randomUUID } from 'node:crypto';
import { chatSchema, directChatId, messageSchema, userSchema } from '@linnet/protocol';
import { withConnection } from '@linnet/server/db/connection';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { signIn } from '../support/client';
import { caughtUp, setScene, texts } from './scene';

const { server, people, pair, group } = setScene();

test('a first message makes the chat, and every device hears of the chat and then the message', async () => {
  const { ana, ben, chatId } = await pair();
  const anasTablet = await (await ana.otherDevice()).connect();
  const { id, serverAt } = await ana.send(chatId, 'hi');

  for (const device of [ana, anasTablet, ben]) {
    expect(await device.hear('message:new')).toMatchObject({
      id,
      text: 'hi',
      senderId: ana.uid,
      serverAt,
      changedAt: serverAt,
      prevAt: 0,
    });
    const names = device.events
      .map(({ name }) => name)
      .filter((name) => /^(chat|message):/.test(name));
    expect(names).toEqual(['chat:update', 'message:new']);
  }
  const { chats, users } = await ben.call('GET /chats');
  expect(chats).toEqual([chatSchema.parse(chats[0])]);
  expect(chats[0]).toMatchObject({
    id: chatId,
    type: 'direct',
    unreadCount: 1,
    lastMessageText: 'hi',
    lastMessageAt: serverAt,
    lastSenderId: ana.uid,
    memberIds: { [ana.uid]: true, [ben.uid]: true },
  });
  expect(users).toEqual(userSchema.array().length(2).parse(users));
});

test('a message reads the same by event and by fetch', async () => {
  const { ana, ben, chatId } = await pair();
  const first = await ana.send(chatId, 'one');
  await ben.send(chatId, 'two', { replyToId: first.id });
  await caughtUp(ben);
  expect(ben.heard('message:new').map((heard) => messageSchema.parse(heard))).toEqual(
    await ben.history(chatId),
  );
});

test('a repeated id is re-acked with its first time, also within one batch and in capitals', async () => {
  const { ana, ben, chatId } = await pair();
  const id = randomUUID();
  const sends = [id, id, id, id.toUpperCase()].map((each) =>
    ana.send(chatId, 'once', { id: each }),
  );
  const times = (await Promise.all(sends)).map(({ serverAt }) => serverAt);

  await caughtUp(ben);
  expect(new Set(times).size).toBe(1);
  expect(texts(await ben.history(chatId))).toEqual(['once']);
  expect(ben.heard('message:new')).toHaveLength(1);
});

test('an id is refused from another sender, or for another chat', async () => {
  const { ana, ben, cleo, chatId } = await group();
  const { id } = await ana.send(chatId, 'mine');
  await expect(ben.send(chatId, 'his', { id })).rejects.toMatchObject({ code: 'conflict' });
  await expect(ana.send(ana.chatWith(cleo), 'again', { id })).rejects.toMatchObject({
    code: 'conflict',
  });
  expect((await cleo.call('GET /chats')).chats).toHaveLength(1);
});

test('sends that do not wait for their acks keep their order, on a clock with no gap', async () => {
  const { ana, ben, chatId } = await pair();
  const written = range(300).map(String);
  await Promise.all(written.map((text) => ana.send(chatId, text)));

  await caughtUp(ben);
  const heard = ben.heard('message:new');
  expect(texts(heard)).toEqual(written);
  expect(heard.map(({ prevAt }) => prevAt)).toEqual([
    0,
    ...heard.slice(0, -1).map(({ serverAt }) => serverAt),
  ]);
  expect(texts(await ben.history(chatId))).toEqual(written);
});

test('a chat that is locked holds up no other, and keeps its own order', async () => {
  const { ana, ben, chatId } = await group();
  await ana.send(ana.chatWith(ben), 'opened');

  const held = await withConnection(server.storage.databaseUrl, async (db) => {
    await db.query('begin');
    await db.query('select from chats where id = $1 for update', [chatId]);
    const first = ana.send(chatId, '1');
    await ana.send(ana.chatWith(ben), 'passes');
    const second = ana.send(chatId, '2');
    await db.query('commit');
    return [first, second, ana.send(chatId, '3')];
  });
  await Promise.all(held);
  expect(texts(await ana.history(chatId))).toEqual(['1', '2', '3']);
});

test('a send that waits for an account’s deletion holds up no first message', async () => {
  const { ana, ben, chatId } = await pair();
  const [cleo] = await people('Cleo');
  await ana.send(chatId, 'opened');

  const [held] = await withConnection(server.storage.databaseUrl, async (db) => {
    await db.query('begin');
    await db.query('select from users where uid = $1 for no key update', [ben.uid]);
    await db.query('select from chats where id = $1 for no key update', [chatId]);
    const waiting = ana.send(chatId, 'waits');
    await ana.send(ana.chatWith(cleo), 'passes');
    await db.query('commit');
    return [waiting];
  });
  await held;
  expect(texts(await cleo.history(cleo.chatWith(ana)))).toEqual(['passes']);
  expect(texts(await ben.history(chatId))).toEqual(['opened', 'waits']);
});

test('calls that pile up on a locked chat hold up no send in another', async () => {
  const { ana, ben, chatId } = await group();
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  const mutes = await withConnection(server.storage.databaseUrl, async (db) => {
    await db.query('begin');
    await db.query('select from chats where id = $1 for update', [chatId]);
    const calls = range(10).map(() => ana.call(`PUT /chats/${chatId}/mute`, { until: null }));
    await expect.poll(() => server.storage.query(waiting)).toHaveLength(10);
    await ana.send(ana.chatWith(ben), 'passes');
    await db.query('commit');
    return calls;
  });
  await Promise.all(mutes);
  expect(texts(await ben.history(ana.chatWith(ben)))).toEqual(['passes']);
});

test('there is no direct chat with yourself, with nobody, with a newcomer, or between others', async () => {
  const [ana, ben, cleo] = await people('Ana', 'Ben', 'Cleo');
  const newcomer = await signIn(server.url, 'no.username@example.com');
  const unsorted = ana.chatWith(ben).split('_').reverse().join('_');
  for (const chatId of [
    ana.chatWith(ana),
    directChatId(ana.uid, randomUUID()),
    ana.chatWith(newcomer),
    ben.chatWith(cleo),
    unsorted,
  ]) {
    await expect(ana.send(chatId, 'hi')).rejects.toMatchObject({ code: 'not_found' });
  }
  expect((await ana.call('GET /chats')).chats).toEqual([]);
  expect((await ben.call('GET /chats')).chats).toEqual([]);
});

test.each([
  ['4,000 emoji', '😀'.repeat(4000), '😀'.repeat(4000)],
  ['a NUL', 'a\0b', 'ab'],
  ['a lone surrogate', 'a\uD83Db', 'a\uFFFDb'],
  ['outer space', '  two\n lines \n', 'two\n lines'],
  [
    'HTML and SQL',
    `<b>x</b>'); drop table messages; -- \\u0000 "{}"`,
    `<b>x</b>'); drop table messages; -- \\u0000 "{}"`,
  ],
])('text with %s arrives clean and whole', async (_kind, typed, expected) => {
  const { ana, ben, chatId } = await pair();
  await ana.send(chatId, typed);
  expect((await ben.hear('message:new')).text).toBe(expected);
  expect(texts(await ben.history(chatId))).toEqual([expected]);
});

test('empty, invisible and over-long text is refused with its reason', async () => {
  const { ana, chatId } = await pair();
  await expect(ana.send(chatId, ' \u200B\n')).rejects.toThrow("A message can't be empty");
  await expect(ana.send(chatId, '😀'.repeat(4001))).rejects.toThrow('at most 4000 characters');
});

test('chats are listed newest first', async () => {
  const { ana, ben, cleo, chatId } = await group();
  const { createdAt } = await ana.chat(chatId);
  await expect.poll(() => Date.now()).toBeGreaterThan(createdAt);
  const { serverAt } = await ben.send(ana.chatWith(ben), 'first');
  await expect.poll(() => Date.now()).toBeGreaterThan(serverAt);
  await cleo.send(ana.chatWith(cleo), 'second');
  expect((await ana.call('GET /chats')).chats.map(({ id }) => id)).toEqual([
    ana.chatWith(cleo),
    ana.chatWith(ben),
    chatId,
  ]);
});
