import { once } from 'node:events';
import { fakeVerifier } from '@linnet/dev/server/fakeVerifier';
import jwt from 'jsonwebtoken';
import { describe, expect, test } from 'vitest';
import { request, signIn, signUp } from '../support/client';
import { TEST_TOKEN_SECRET } from '../support/server';
import { caughtUp, setScene } from './scene';

const { server, people, pair, crowd } = setScene({
  async verifyGoogleToken(idToken) {
    const account = await fakeVerifier(idToken);
    return idToken.includes('no.picture')
      ? { ...account, loadPicture: () => Promise.reject(new Error('down')) }
      : account;
  },
});
const refresh = (refreshToken) => request(server.url, 'POST /auth/refresh', { refreshToken });

describe('signing in', () => {
  test("gives a newcomer Google's name, and our own copy of the picture", async () => {
    const { me } = await signIn(server.url, 'ana.lima@example.com');
    expect(me).toMatchObject({
      username: null,
      displayName: 'Ana Lima',
      email: 'ana.lima@example.com',
    });
    expect((await request(server.url, `GET ${me.photoUrl}`)).headers.get('content-type')).toBe(
      'image/jpeg',
    );
  });

  test('succeeds when the picture cannot be copied', async () => {
    expect((await signIn(server.url, 'no.picture@example.com')).me.photoUrl).toBeNull();
  });

  test('again finds the same person, with the profile that they chose', async () => {
    const ana = await signUp(server.url, 'Chosen Name');
    expect((await ana.otherDevice()).me).toEqual(ana.me);
  });
});

describe('tokens', () => {
  test('an expired or forged session token is refused', async () => {
    const ana = await signUp(server.url, 'Ana');
    const claims = jwt.decode(ana.token);
    for (const token of [
      jwt.sign({ ...claims, exp: 1 }, TEST_TOKEN_SECRET),
      jwt.sign(claims, 'another secret'),
      jwt.sign(claims, null, { algorithm: 'none' }),
    ]) {
      ana.token = token;
      await expect(ana.call('GET /me')).rejects.toMatchObject({ code: 'bad_token' });
      await expect(ana.connect()).rejects.toMatchObject({ data: { code: 'bad_token' } });
    }
  });

  test('a refresh can be repeated until its successor is used', async () => {
    const ana = await signUp(server.url, 'Ana');
    const lost = await refresh(ana.refreshToken);
    const repeated = await refresh(ana.refreshToken);
    expect(repeated.body.refreshToken).toBe(lost.body.refreshToken);
    expect((await request(server.url, 'GET /me', undefined, repeated.body.token)).body.uid).toBe(
      ana.uid,
    );

    expect((await refresh(repeated.body.refreshToken)).status).toBe(200);
    expect((await refresh(ana.refreshToken)).status).toBe(401);
  });

  test("signing out ends this device's tokens, socket and DeviceToken, and no other's", async () => {
    const [phone] = await people('Ana');
    const tablet = await (await phone.otherDevice()).connect();
    await phone.call('PUT /me/device', { token: 'old', platform: 'ios' });
    await phone.call('PUT /me/device', { token: 'phone', platform: 'ios' });
    await tablet.call('PUT /me/device', { token: 'tablet', platform: 'android' });

    await Promise.all([once(phone.socket, 'disconnect'), phone.call('POST /auth/sign-out')]);
    expect((await phone.request('GET /me')).status).toBe(401);
    expect((await refresh(phone.refreshToken)).status).toBe(401);
    await caughtUp(tablet);
    expect(await server.storage.query('select token from device_tokens')).toEqual([
      { token: 'tablet' },
    ]);
  });
});

describe('usernames', () => {
  const isAvailable = async (client, typed) =>
    (await client.call(`GET /users/check?u=${encodeURIComponent(typed)}`)).available;

  test('a taken one is refused in any case, and nothing else changes', async () => {
    const [ana, ben] = await people('Ana', 'Ben');
    const typed = ` @${ana.me.username.toUpperCase()}`;
    expect(await isAvailable(ben, typed)).toBe(false);
    expect(await isAvailable(ana, typed)).toBe(true);
    expect(await ben.request('PUT /me', { username: typed, bio: 'new' })).toMatchObject({
      status: 409,
      body: { error: 'Username taken' },
    });
    expect(await ben.call('GET /me')).toMatchObject({ username: ben.me.username, bio: '' });
  });

  test('a rename frees the old one, and reaches only those who share a chat', async () => {
    const { ana, ben, chatId } = await pair();
    const [stranger] = await people('Sam');
    await ana.send(chatId, 'hi');
    await ana.call('PUT /me', { username: 'renamed' });

    const heard = await ben.hear('user:update');
    expect(heard).toMatchObject({ uid: ana.uid, username: 'renamed' });
    expect(heard).not.toHaveProperty('email');
    expect(await isAvailable(ben, ana.me.username)).toBe(true);
    await caughtUp(stranger);
    expect(stranger.heard('user:update').map(({ uid }) => uid)).toEqual([stranger.uid]);
  });
});

describe('finding people', () => {
  const find = async (client, typed) =>
    (await client.call(`GET /users/search?prefix=${encodeURIComponent(typed)}`)).users;

  test('tidies the prefix, and takes _ and % for themselves', async () => {
    const [ana, benO, benno] = await crowd(3);
    await benO.call('PUT /me', { username: 'obe_o' });
    await benno.call('PUT /me', { username: 'obeno' });
    expect((await find(ana, '@Obe_ ')).map(({ username }) => username)).toEqual(['obe_o']);
    expect(await find(ana, 'o%')).toEqual([]);
  });

  test('gives at most 20, without yourself, emails or presence', async () => {
    const [ana] = await crowd(22);
    await ana.call('PUT /me', { username: 'extra' });
    const found = await find(ana, 'extra');
    expect(found).toHaveLength(20);
    expect(JSON.stringify(found)).not.toMatch(new RegExp(`${ana.uid}|email|online`, 'i'));
  });
});
