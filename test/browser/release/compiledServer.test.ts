import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import { request } from '../../support/client';
import { createTestStorage } from '../../support/database';
import { testEnvironment } from '../../support/server';
import { inRepository, test } from '../support/fixtures';
import { interceptGoogle, openGoogle, recordFaults } from '../support/release';

test.use({
  appUrl: null,
  // What `npm start` runs.
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, provide) {
    const storage = await createTestStorage();
    const child = spawn(process.execPath, [inRepository('server/dist/index.js')], {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        ...testEnvironment(storage),
        LOG_LEVEL: 'info',
        GOOGLE_CLIENT_IDS: 'web-client,ios-client',
      },
    });
    const ended = once(child, 'exit');
    let output = '';
    child.stdout.on('data', (text) => (output += text));
    const address = () => /Listening on ([^"]+)/.exec(output)?.[1];

    async function close() {
      child.kill();
      await ended;
      await storage.remove();
    }

    try {
      await expect.poll(address, { timeout: 30_000 }).toBeDefined();
      await provide({ url: address()!, storage, close });
    } finally {
      await close();
    }
  },
});

test('the production server refuses a test token', async ({ server }) => {
  const reply = await request(server.url, 'POST /auth/google', { idToken: 'test:ana@example.com' });
  expect(reply).toMatchObject({ status: 401, body: { code: 'bad_token' } });
  expect(await server.storage.query('select from users')).toEqual([]);
});

test('the web app loads under a strict policy, and opens a correct Google address', async ({
  server,
  newDevice,
}) => {
  const page = await newDevice();
  const faults = await recordFaults(page, server.url);
  await interceptGoogle(page);

  const policy = (await page.goto('/'))!.headers()['content-security-policy']!;
  expect(policy.split(';')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'"]),
  );

  const { popup, address } = await openGoogle(page);
  expect(address.origin + address.pathname).toBe('https://accounts.google.com/o/oauth2/v2/auth');
  expect(Object.fromEntries(address.searchParams)).toEqual({
    client_id: 'web-client',
    redirect_uri: `${server.url}/oauthredirect`,
    response_type: 'id_token',
    scope: 'openid profile email',
    prompt: 'select_account',
    state: expect.stringMatching(/.{10}/),
    nonce: expect.stringMatching(/.{16}/),
  });

  await popup.close();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByText('Sign-in failed')).toBeHidden();
  expect(faults).toEqual([]);
});
