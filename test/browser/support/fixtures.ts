import { fileURLToPath } from 'node:url';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { signIn, type Client } from '../../support/client';
import { startTestServer, type TestServer } from '../../support/server';

export const inRepository = (path: string) =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

interface Fixtures {
  /** APP_URL: a running `npm run dev`, to test in place of dev/'s export. */
  appUrl: string | null;
  /** The web export that the server serves. */
  appFolder: string;
  /** The real server, on a database of this test's own. */
  server: TestServer;
  /** Signs people up through the API, not yet connected. "Ana Lima" gets the username "ana". */
  people: <Names extends string[]>(...names: Names) => Promise<{ [N in keyof Names]: Client }>;
  /** A blank page on a new device. An uncaught error in any of its tabs fails the test. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** A new device on which that person has signed in, showing `path`. */
  open: (person: Client, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

/** Goes from the Sign-in screen through the account chooser. */
export async function signInAs(page: Page, email: string) {
  const google = page.getByRole('button', { name: 'Continue with Google' });
  await google.click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(google).toBeHidden();
}

type Item = readonly [key: string, value: string];

/** Runs in the page. A reload must not bring back what the app has since removed. */
function storeOnFirstLoad([key, value]: Item) {
  if (!location.host || sessionStorage.getItem(`stored/${key}`)) return;
  sessionStorage.setItem(`stored/${key}`, 'true');
  sessionStorage.setItem(key, value);
}

async function signUp(serverUrl: string, displayName: string) {
  const username = displayName.toLowerCase().replace(/\W.*/, '');
  const client = await signIn(serverUrl, `${username}@example.com`);
  client.me = await client.call('PUT /me', { username, displayName });
  return client;
}

export const test = base.extend<Fixtures>({
  appUrl: [process.env.APP_URL ?? null, { option: true }],
  appFolder: ['dev/dist', { option: true }],

  async server({ appUrl, appFolder }, provide) {
    const server = await startTestServer(
      appUrl
        ? { appOrigins: [appUrl] }
        : { webApp: { folder: inRepository(appFolder), googleClientId: 'web-client' } },
    );
    await provide(server);
    await server.close();
  },

  async people({ server }, provide) {
    const signUpAll = (...names: string[]) =>
      Promise.all(names.map((name) => signUp(server.url, name)));
    await provide(signUpAll as Fixtures['people']);
  },

  async newDevice({ appUrl, browser, server }, provide) {
    const devices: BrowserContext[] = [];
    const uncaught: Error[] = [];
    await provide(async (options) => {
      const device = await browser.newContext({ baseURL: appUrl ?? server.url, ...options });
      devices.push(device);
      device.on('weberror', (fault) => uncaught.push(fault.error()));
      await device.addInitScript(storeOnFirstLoad, ['dev/serverUrl', server.url] as const);
      return device.newPage();
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(uncaught, 'uncaught errors in the app').toEqual([]);
  },

  async open({ newDevice }, provide) {
    await provide(async (person, path = '/', options) => {
      const page = await newDevice(options);
      const { token, refreshToken, me } = await person.otherDevice();
      const session = JSON.stringify({ token, refreshToken, user: me });
      await page.addInitScript(storeOnFirstLoad, ['linnet.session.v1', session] as const);
      await page.goto(path);
      return page;
    });
  },
});
