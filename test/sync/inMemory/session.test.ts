import { expect, test } from 'vitest';
import { silence } from '../../fakes/fakeServer';
import { aUser } from '../../fakes/samples';
import { anaAndBen, pass, refuse, slowly } from './scene';

test('five requests and the socket that meet an expired token share one refresh', async () => {
  const { server, phone } = await anaAndBen();
  server.expireToken();
  server.answers['POST /auth/refresh'] = slowly(2000);
  server.socket.hangUp();
  const replies = Promise.all(Array.from({ length: 5 }, () => phone.account.api.me()));
  await pass(10_000);
  expect(await replies).toEqual(Array(5).fill(server.me));
  expect(phone.account.link.isUp()).toBe(true);

  await phone.restart();
  await pass();
  expect(server.payloadsOf('POST /auth/refresh')).toHaveLength(1);
});

test('an app that starts with an old token connects without waiting', async () => {
  const { server, phone } = await anaAndBen();
  server.expireToken();
  await phone.restart();
  await pass(1);
  expect(phone.account.link.isUp()).toBe(true);
});

test.each([
  ['times out', silence],
  ['gets a 502', () => Promise.reject({ status: 502, body: '<h1>Bad Gateway</h1>' })],
  ['gets a 401 from a captive portal', () => Promise.reject({ status: 401, body: 'Log in' })],
  ['gets a 503', refuse('unavailable')],
  ['is too fast', refuse('too_fast')],
])('a refresh that %s leaves the person signed in', async (_, answer) => {
  const { server, phone } = await anaAndBen();
  server.expireToken();
  server.answers['POST /auth/refresh'] = answer;
  server.socket.hangUp();
  await pass(60_000);
  expect(phone.status).toBe('signedIn');

  server.answers['POST /auth/refresh'] = undefined;
  await pass(30_000);
  expect(phone.account.link.isUp()).toBe(true);
});

async function expiredWithUnsentText() {
  const scene = await anaAndBen();
  const { server, phone, chatId, benSays } = scene;
  benSays('a secret');
  await pass(1000);
  phone.services.hasNetwork.set(false);
  phone.send(chatId, 'unsent');
  phone.account.drafts.set(chatId, 'half a thought');
  server.expireToken();
  server.answers['POST /auth/refresh'] = refuse('bad_token');
  phone.services.hasNetwork.set(true);
  await pass(5000);
  return scene;
}

test('a rejected refresh returns to Sign-in, and keeps only the outbox and drafts', async () => {
  const { phone, chatId, stored } = await expiredWithUnsentText();
  expect(phone.status).toBe('signedOut');
  expect(phone.services.secrets.entries.size).toBe(0);
  expect([...phone.services.store.entries.values()].join()).not.toContain('a secret');

  await phone.engine.signIn();
  await pass();
  expect(stored()).toEqual(['a secret', 'unsent']);
  expect(phone.account.drafts.store.getState()).toEqual({ [chatId]: 'half a thought' });
});

test("the next person on the device gets none of the last one's unsent text", async () => {
  const { server, phone } = await expiredWithUnsentText();
  Object.assign(server.me, aUser('cy'));
  await phone.engine.signIn();
  await pass();
  expect(server.payloadsOf('message:send')).toEqual([]);
  expect(phone.account.drafts.store.getState()).toEqual({});
});

test('signing out wipes memory and disk, and a reply still in flight brings nothing back', async () => {
  const { server, phone, chatId, benSays } = await anaAndBen();
  benSays('a secret');
  server.answers['GET /chats'] = slowly(5000);
  server.answers['POST /media'] = silence;
  server.socket.hangUp();
  phone.services.files.set('cache/picked', new Blob(['jpeg']));
  const photo = { uri: 'cache/picked', width: 4, height: 3 };
  phone.account.outbox.send({ chatId, text: 'unsent', photo });
  phone.account.drafts.set(chatId, 'half a thought');
  await pass(2000);

  await phone.engine.signOut();
  await pass(60_000);
  expect(phone.status).toBe('signedOut');
  expect(server.payloadsOf('POST /auth/sign-out')).toHaveLength(1);
  expect(server.socket.connected).toBe(false);
  expect([...phone.services.store.entries.keys()]).toEqual(['deviceToken']);
  expect([...phone.services.secrets.entries, ...phone.services.files]).toEqual([]);
  expect(phone.account.cache.chats()).toBeUndefined();
  expect(phone.texts(chatId)).toEqual([]);
});

test('signing out works offline', async () => {
  const { phone } = await anaAndBen();
  phone.services.hasNetwork.set(false);
  await phone.engine.signOut();
  await phone.restart();
  expect(phone.status).toBe('signedOut');
});

test('a cancelled sign-in is no failure, and a failed one rejects', async () => {
  const { server, phone } = await anaAndBen();
  await phone.engine.signOut();
  server.answers['POST /auth/google'] = refuse('bad_token');
  await expect(phone.engine.signIn()).rejects.toMatchObject({ code: 'bad_token' });
  phone.services.signInWithGoogle = async () => null;
  await phone.engine.signIn();
  expect(phone.status).toBe('signedOut');
});

test('a deletion that the server does not confirm leaves the account as it was', async () => {
  const { server, phone, chatId } = await anaAndBen();
  server.answers['DELETE /me'] = refuse('unavailable');
  await expect(phone.engine.deleteAccount()).rejects.toMatchObject({ code: 'unavailable' });
  expect(phone.status).toBe('signedIn');
  expect(phone.chat(chatId)).toBeDefined();
});

test('a deletion whose reply is lost still leaves nothing on the device', async () => {
  const { server, phone, chatId } = await anaAndBen();
  phone.account.drafts.set(chatId, 'half a thought');
  server.answers['DELETE /me'] = refuse('unavailable');
  await expect(phone.engine.deleteAccount()).rejects.toThrow();

  server.expireToken();
  server.answers['POST /auth/refresh'] = refuse('bad_token');
  server.socket.hangUp();
  await pass(5000);
  expect(phone.status).toBe('signedOut');
  expect([...phone.services.store.entries.values()].join()).not.toContain('half a thought');
});
