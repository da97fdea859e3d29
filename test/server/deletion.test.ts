import { expect, test } from 'vitest';
import { signIn } from '../support/client';
import { jpeg } from '../support/pictures';
import { caughtUp, setScene, texts } from './scene';

const { server, people, pair } = setScene();

/** Someone who has used every feature. `traces` finds all that is theirs. */
async function busyPerson(name) {
  const [zed, ben, cleo, dev] = await people(name, 'Ben', 'Cleo', 'Dev');
  const own = `${name}-wrote`;
  const directId = zed.chatWith(ben);
  const groupId = await zed.createGroup('Trip', [ben, cleo]);
  const leftId = await ben.createGroup('Old', [zed, cleo]);
  const groupPhoto = await zed.upload(await jpeg());
  await zed.call(`PATCH /chats/${groupId}`, { photoUrl: groupPhoto });
  await zed.call('PUT /me', { bio: own });
  await zed.call('PUT /me/device', { token: own, platform: 'ios' });

  const photos = [zed.me.photoUrl, await zed.upload(await jpeg())];
  for (const chatId of [directId, groupId, leftId]) {
    const first = await zed.send(chatId, own, { photoUrl: await zed.upload(await jpeg()) });
    const reply = await ben.send(chatId, 'from Ben', { replyToId: first.id });
    await zed.call(`PUT ${reply.path}/reaction`, { emoji: '🦄' });
    await zed.emit('receipt', { chatId, readUpTo: reply.serverAt });
    await zed.send(chatId, own);
    photos.push(first.photoUrl);
  }
  await zed.call(`DELETE /chats/${leftId}/members/${zed.uid}`);
  for (const [one, other] of [
    [zed, dev],
    [dev, zed],
  ]) {
    await one.call(`PUT /me/blocks/${other.uid}`);
    await one.call('POST /reports', { uid: other.uid, reason: own });
  }
  const [{ google_sub }] = await server.storage.query(
    'select google_sub from users where uid = $1',
    [zed.uid],
  );
  return {
    zed,
    ben,
    cleo,
    directId,
    groupId,
    leftId,
    groupPhoto,
    own,
    traces: [name, zed.me.email, zed.me.username, google_sub, ...photos],
  };
}

test('nothing of a deleted person is left in any table or in the media folder', async () => {
  const { zed, traces } = await busyPerson('Zelda');
  expect(await server.storage.search(traces)).toEqual([
    'device_tokens',
    'messages',
    'photos',
    'reports',
    'username_index',
    'users',
    'the media folder',
  ]);

  await zed.call('DELETE /me');
  expect(await server.storage.search([...traces, '🦄'])).toEqual([]);
  // As a column's whole value, the uid stays only as a chat's creator and a system message's sender.
  expect(await server.storage.search([`>${zed.uid}<`])).toEqual(['chats', 'messages', 'users']);
});

test('others keep their own messages, and their devices are told to start again', async () => {
  const { zed, ben, cleo, directId, groupId, leftId, groupPhoto } = await busyPerson('Yara');
  const before = (await ben.call('GET /chats')).chats;
  await zed.call('DELETE /me');
  await caughtUp(ben);

  expect(before.map(({ id }) => id).sort()).toEqual([directId, groupId, leftId].sort());
  for (const { id, changedAt } of before) {
    expect(await ben.call(`GET /chats/${id}/changes?after=${changedAt}`)).toEqual({ reset: true });
    expect(texts(await ben.history(id))).toEqual(['from Ben']);
    expect(ben.heard('chat:update').findLast(({ chatId }) => chatId === id).chat).toEqual(
      await ben.chat(id),
    );
  }
  expect(await ben.chat(directId)).toMatchObject({
    title: 'Deleted user',
    lastMessageText: 'from Ben',
    unreadCount: 0,
  });
  expect(await ben.call(`GET /users/${zed.uid}`)).toMatchObject({
    deleted: true,
    displayName: 'Deleted user',
    username: null,
  });
  await expect(ben.send(directId, 'hello?')).rejects.toMatchObject({ code: 'forbidden' });
  expect((await cleo.chat(groupId)).adminIds).toEqual({ [ben.uid]: true });
  expect((await cleo.request(`GET ${groupPhoto}`)).status).toBe(200);
});

test('a reply that was waiting to be sent still goes, though its original was erased', async () => {
  const { zed, ben, groupId } = await busyPerson('Wanda');
  const { id } = await zed.send(groupId, 'soon gone');
  await zed.call('DELETE /me');
  await ben.send(groupId, 'written offline', { replyToId: id });
  expect((await ben.history(groupId)).at(-1)).toMatchObject({
    text: 'written offline',
    replyToId: id,
  });
});

test('the username is free, and the same Google account starts afresh', async () => {
  const { ana, ben, chatId } = await pair();
  await ana.send(chatId, 'hi');
  await ana.call('DELETE /me');

  const again = await signIn(server.url, ana.me.email);
  expect(again.uid).not.toBe(ana.uid);
  await again.call('PUT /me', { username: ana.me.username });
  expect((await again.call('GET /chats')).chats).toEqual([]);
  expect(await ben.chat(chatId)).toMatchObject({ lastMessage: null, lastMessageText: '' });

  await ben.call('DELETE /me');
  expect(await server.storage.search([chatId])).toEqual([]);
});

test('a long export arrives whole and in order', async () => {
  const { ana, chatId } = await pair();
  const written = Array.from({ length: 2100 }, (_, count) => `"${count}"`);
  await Promise.all(written.map((text) => ana.send(chatId, text)));
  expect(texts((await ana.call('GET /me/export')).messages)).toEqual(written);
});

test("an export holds what is the person's own, and nothing that others wrote", async () => {
  const { zed, own } = await busyPerson('Xena');
  const exported = await zed.call('GET /me/export');
  expect(exported).toMatchObject({
    profile: { email: zed.me.email, bio: own },
    devices: [{ deviceToken: own }],
    chats: { length: 2 },
    reactions: { length: 3 },
    blocks: { length: 1 },
    reports: [{ reason: own }],
  });
  expect(texts(exported.messages)).toEqual(Array(6).fill(own));
  expect(JSON.stringify(exported)).not.toContain('from Ben');
});
