import { FOREVER } from '@linnet/protocol';
import { expect, test } from 'vitest';
import { caughtUp, setScene } from './scene';

const { group } = setScene();

async function anaBlocksBen() {
  const { ana, ben, cleo, chatId: groupId } = await group();
  const chatId = ana.chatWith(ben);
  const bensMessage = await ben.send(chatId, 'hi');
  await ana.call(`PUT /me/blocks/${ben.uid}`);
  return { ana, ben, cleo, chatId, groupId, bensMessage };
}

test('a block stops direct messages both ways, without saying why, until it is lifted', async () => {
  const { ana, ben, chatId, groupId, bensMessage } = await anaBlocksBen();
  const refusal = { code: 'forbidden', message: "You can't message this person" };
  await expect(ben.send(chatId, 'hello?')).rejects.toMatchObject(refusal);
  await expect(ana.send(chatId, 'go away')).rejects.toMatchObject(refusal);
  await expect(ben.call(`PATCH ${bensMessage.path}`, { text: 'new' })).rejects.toMatchObject(
    refusal,
  );
  await ben.send(groupId, 'the group goes on');
  expect((await ana.call('GET /me/blocks')).users).toMatchObject([{ uid: ben.uid }]);

  await ana.call(`DELETE /me/blocks/${ben.uid}`);
  await ben.send(chatId, 'thanks');
  expect((await ana.call('GET /me/blocks')).users).toEqual([]);
});

test('the blocked person cannot add you to a group', async () => {
  const { ana, ben, cleo } = await anaBlocksBen();
  await expect(ben.createGroup('Trap', [ana, cleo])).rejects.toThrow(
    "You can't add Ana to a group",
  );
});

test('the blocked person sees no typing and no presence', async () => {
  const { ana, ben, cleo, chatId, groupId } = await anaBlocksBen();
  await cleo.send(cleo.chatWith(ana), 'hi');
  const told = await ben.hear('user:update', ({ uid }) => uid === ana.uid);
  ben.events.length = 0;

  await ana.emit('typing', { chatId });
  await ana.call(`PATCH /chats/${groupId}`, { title: 'Renamed' });
  ana.socket.close();
  await cleo.hear('presence', ({ online }) => !online);
  await caughtUp(ben);

  expect([...ben.heard('typing'), ...ben.heard('presence')]).toEqual([]);
  const lists = [await ben.call('GET /chats'), ...ben.heard('chat:update')];
  const copies = [
    told,
    await ben.call(`GET /users/${ana.uid}`),
    ...lists.map(({ users }) => users.find(({ uid }) => uid === ana.uid)),
  ];
  expect(copies.map((user) => 'online' in user || 'lastOnlineAt' in user)).toEqual([
    false,
    false,
    false,
    false,
  ]);
});

test("a mute is one's own, on every device", async () => {
  const { ana, ben, chatId } = await group();
  await ana.call(`PUT /chats/${chatId}/mute`, { until: FOREVER });
  await ana.hear('chat:update', ({ chat }) => chat.mutedUntil === FOREVER);
  expect((await ben.chat(chatId)).mutedUntil).toBeNull();
  expect((await ana.call(`PUT /chats/${chatId}/mute`, { until: null })).chat.mutedUntil).toBeNull();
});
