import { expect, test } from 'vitest';
import { errorText } from '@/services/errors';
import { anaAndBen, pass, refuse } from './scene';

test('the offline banner waits a second, and goes when the link is back', async () => {
  const { phone } = await anaAndBen();
  phone.services.hasNetwork.set(false);
  await pass(999);
  expect(phone.showsOffline()).toBe(false);
  await pass(1);
  expect(phone.showsOffline()).toBe(true);
  phone.services.hasNetwork.set(true);
  await pass();
  expect(phone.showsOffline()).toBe(false);
});

test('a link that the server ends comes back by itself, without a flash of the banner', async () => {
  const { server, phone } = await anaAndBen();
  const shown = [];
  phone.account.connection.subscribe(({ offline }) => shown.push(offline));
  server.socket.hangUp();
  await pass(5000);
  expect(phone.account.link.isUp()).toBe(true);
  expect(shown).not.toContain(true);
});

test('refused handshakes are tried again, ever more slowly', async () => {
  const { server, phone } = await anaAndBen();
  server.answers.handshake = refuse('unavailable');
  server.socket.hangUp();
  await pass(60_000);
  expect(server.payloadsOf('handshake').length).toBeLessThan(22);
  expect(phone.showsOffline()).toBe(true);

  server.answers.handshake = undefined;
  await pass(8000);
  expect(phone.showsOffline()).toBe(false);
});

test('a phone disconnects in the background and reconnects at once; a hidden tab stays', async () => {
  const { server, phone } = await anaAndBen();
  phone.services.visibility.set('hidden');
  expect(server.socket.connected).toBe(true);
  phone.services.visibility.set('background');
  await pass(60_000);
  expect(server.socket.connected).toBe(false);

  phone.services.visibility.set('foreground');
  expect(phone.showsOffline()).toBe(false);
  await pass();
  expect(server.socket.connected).toBe(true);
  expect(server.payloadsOf('handshake')).toHaveLength(2);
});

test('without a network a call fails at once, and says so', async () => {
  const { server, phone } = await anaAndBen();
  phone.services.hasNetwork.set(false);
  const callsBefore = server.calls.length;
  expect(await phone.account.api.searchPeople('be').catch(errorText)).toMatch(/offline/);
  expect(server.calls).toHaveLength(callsBefore);
});

test('a phone registers its device token once', async () => {
  const { server } = await anaAndBen();
  server.socket.hangUp();
  await pass(5000);
  expect(server.payloadsOf('PUT /me/device')).toHaveLength(1);
});

test('where sockets are blocked, a chat that was never cached still opens', async () => {
  const { server, phone, chatId, benSays } = await anaAndBen();
  await phone.engine.signOut();
  benSays('hi');
  server.answers.handshake = refuse('unavailable');
  await phone.engine.signIn();
  await phone.open(chatId);
  expect(phone.texts(chatId)).toEqual(['hi']);
});
