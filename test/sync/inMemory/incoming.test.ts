import { expect, test } from 'vitest';
import { anaAndBen, pass } from './scene';

test('a message is announced once, whether it came by socket, by push or by both', async () => {
  const { server, phone, benSays } = await anaAndBen();
  const announced = phone.record('incoming');
  benSays('socket');
  phone.services.receivePush(benSays('both'));
  server.socket.hangUp();
  phone.services.receivePush(benSays('push'));
  await pass(5000);
  expect(announced.map(({ text }) => text)).toEqual(['socket', 'both', 'push']);
});

test('own and system messages, the chat being read and a muted chat announce nothing', async () => {
  const { server, phone, ben, chatId, benSays } = await anaAndBen();
  const announced = phone.record('incoming');
  server.post({ chatId, senderId: server.me.uid });
  server.post({ chatId, senderId: ben.uid, kind: 'system' });
  await pass();
  const leave = await phone.open(chatId);
  benSays('read');
  await pass();
  leave();

  server.chats[0].mutedUntil = Date.now() + 3_600_000;
  await phone.account.commands.mute(chatId, server.chats[0].mutedUntil);
  benSays('muted');
  await pass(3_600_000);
  benSays('an hour later');
  await pass();
  expect(announced.map(({ text }) => text)).toEqual(['an hour later']);
});
