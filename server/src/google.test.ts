import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:http';
import { OAuth2Client } from 'google-auth-library';
import jwt from 'jsonwebtoken';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createGoogleVerifier } from './google';
import { listen } from './process/listen';

const makeKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const { publicKey, privateKey } = makeKeys();
const serveKeys = vi.fn((_request, response) =>
  response
    .setHeader('content-type', 'application/json')
    .end(JSON.stringify({ own: publicKey.export({ type: 'spki', format: 'pem' }) })),
);
const keyServer = createServer(serveKeys);
const keysUrl = await listen(keyServer, '127.0.0.1', 0);
afterAll(() => keyServer.close());
beforeEach(() => void serveKeys.mockClear());

const google = new OAuth2Client({ endpoints: { oauth2FederatedSignonPemCertsUrl: keysUrl } });
const verify = createGoogleVerifier(['web-client', 'ios-client'], google);

const now = Math.floor(Date.now() / 1000);
function idToken(claims = {}, key = privateKey) {
  const good = {
    iss: 'https://accounts.google.com',
    aud: 'ios-client',
    sub: '1234',
    email: 'ana@example.com',
    email_verified: true,
    name: 'Ana',
    exp: now + 3600,
  };
  return jwt.sign({ ...good, ...claims }, key, { algorithm: 'RS256', keyid: 'own' });
}

test('a good token passes', async () => {
  expect(await verify(idToken())).toMatchObject({
    sub: '1234',
    email: 'ana@example.com',
    name: 'Ana',
  });
});

test.each([
  ["another app's audience", idToken({ aud: 'other-client' })],
  ['an expiry in the past', idToken({ iat: now - 7200, exp: now - 3600 })],
  ['an unverified email', idToken({ email_verified: false })],
  ['another issuer', idToken({ iss: 'https://example.com' })],
  ["someone else's signature", idToken({}, makeKeys().privateKey)],
])('a token with %s does not', async (_fault, token) => {
  await expect(verify(token)).rejects.toMatchObject({
    code: 'bad_token',
    message: 'Sign-in failed, try again',
  });
});

test.each(['test:ana@example.com', 'test:a.b@example.com', 'nonsense'])(
  '%s is refused without asking Google',
  async (token) => {
    await expect(verify(token)).rejects.toMatchObject({ code: 'bad_token' });
    expect(serveKeys).not.toHaveBeenCalled();
  },
);

test("a picture is loaded from Google's picture host, and from nowhere else", async () => {
  const addresses = [
    keysUrl,
    'https://googleusercontent.com.example.com/a',
    'https://lh3.googleusercontent.com/a/ana=s96-c',
  ];
  const accounts = await Promise.all(addresses.map((picture) => verify(idToken({ picture }))));
  const request = vi
    .spyOn(google.transporter, 'request')
    .mockResolvedValue({ data: new Uint8Array([7]).buffer });

  expect(await Promise.all(accounts.map((account) => account.loadPicture()))).toEqual([
    null,
    null,
    Buffer.from([7]),
  ]);
  expect(request.mock.calls).toMatchObject([
    [{ url: 'https://lh3.googleusercontent.com/a/ana=s512-c', redirect: 'error' }],
  ]);
  request.mockRestore();
});
