import { expect } from '@playwright/test';
import { bubble, composer, tickOf, write } from '../support/conversation';
import { test } from '../support/fixtures';
import { recordFaults, signInThroughPopup } from '../support/release';

// The production web app, on a server whose verifier takes a test token for Google's.
test.use({ appUrl: null, appFolder: 'mobile/dist' });

test('a link outlasts the Google popup and a reload, with no fault under the policy', async ({
  server,
  people,
  newDevice,
}) => {
  const [ana, ben] = await people('Ana Lima', 'Ben Okoye');
  await (await ben.connect()).send(ben.chatWith(ana), 'hello');
  const page = await newDevice();
  const faults = await recordFaults(page, server.url);

  await page.goto(`/c/${ana.chatWith(ben)}`);
  await signInThroughPopup(page, `test:${ana.me.email}`);
  await write(page, 'hi');
  await expect(tickOf(page, 'hi')).toHaveAccessibleName('Sent');

  await page.reload();
  await expect(bubble(page, 'hi')).toBeVisible();
  expect(faults).toEqual([]);
});

test('a token that the server refuses says so, and stays on Sign-in', async ({ newDevice }) => {
  const page = await newDevice();
  await page.goto('/');
  await signInThroughPopup(page, 'nonsense');
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
});

test('one tab runs at a time, and "Use here" takes over its sign-in and its outbox', async ({
  people,
  newDevice,
}) => {
  const [ana, ben] = await people('Ana Lima', 'Ben Okoye');
  const chatId = ana.chatWith(ben);
  await (await ben.connect()).send(chatId, 'hello');

  const first = await newDevice();
  await first.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => frame.includes('message:send') || server.send(frame));
  });
  await first.goto(`/c/${chatId}`);
  await signInThroughPopup(first, `test:${ana.me.email}`);
  await write(first, 'from the first tab');
  await expect(tickOf(first, 'from the first tab')).toHaveAccessibleName('Pending');

  const second = await first.context().newPage();
  await second.goto(`/c/${chatId}`);
  await second.getByRole('button', { name: 'Use here' }).click();

  await expect(tickOf(second, 'from the first tab')).toHaveAccessibleName('Sent');
  await expect(first.getByRole('button', { name: 'Use here' })).toBeVisible();
  await expect(composer(first)).toBeHidden();
  expect((await ben.history(chatId)).map(({ text }) => text)).toEqual([
    'hello',
    'from the first tab',
  ]);
});
