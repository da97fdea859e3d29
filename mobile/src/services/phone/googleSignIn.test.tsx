import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { signInWithGoogle } from './googleSignIn';

const client = { clientId: 'phone-client', redirectUri: 'chat.linnet.app:/oauthredirect' };
const sheet = jest.mocked(openAuthSessionAsync);
const tokenCall = jest.spyOn(globalThis, 'fetch');

function googleReturns(answer: Record<string, string>) {
  sheet.mockImplementation(async (address) => {
    const state = new URL(address).searchParams.get('state')!;
    const query = new URLSearchParams({ state, ...answer });
    return { type: 'success', url: `${client.redirectUri}?${query}` };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  tokenCall.mockImplementation(async () => Response.json({ id_token: 'the-id-token' }));
});

test('asks Google for only a name, an email and a picture, and proves the code with PKCE', async () => {
  googleReturns({ code: 'the-code' });
  expect(await signInWithGoogle(client)).toBe('the-id-token');

  const asked = new URL(sheet.mock.lastCall![0]);
  const [tokenUrl, tokenRequest] = tokenCall.mock.lastCall!;
  const traded = Object.fromEntries(new URLSearchParams(tokenRequest!.body as string));
  expect(asked.origin).toBe('https://accounts.google.com');
  expect(Object.fromEntries(asked.searchParams)).toMatchObject({
    client_id: client.clientId,
    redirect_uri: client.redirectUri,
    response_type: 'code',
    scope: 'openid profile email',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(traded.code_verifier!).digest('base64url'),
  });
  expect(tokenUrl).toBe('https://oauth2.googleapis.com/token');
  expect(traded).toMatchObject({ code: 'the-code', client_id: client.clientId });
});

test('closing the sheet is a cancel, not a failure', async () => {
  sheet.mockResolvedValue({ type: 'cancel' } as never);
  expect(await signInWithGoogle(client)).toBeNull();
});

test("Cancel on Google's own page is a cancel too", async () => {
  googleReturns({ error: 'access_denied' });
  expect(await signInWithGoogle(client)).toBeNull();
});

test.each<[string, Record<string, string>]>([
  ['an error', { error: 'invalid_client' }],
  ['an answer to some other request', { code: 'the-code', state: 'another' }],
])('%s from Google fails the sign-in', async (_, answer) => {
  googleReturns(answer);
  await expect(signInWithGoogle(client)).rejects.toThrow('Google refused');
  expect(tokenCall).not.toHaveBeenCalled();
});
