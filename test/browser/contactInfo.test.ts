import { FOREVER } from '@linnet/protocol';
import { expect } from '@playwright/test';
import { bubble, button, header, write } from './support/conversation';
import { signInAs, test } from './support/fixtures';
import { field, heading, sheet } from './support/forms';

test('a shared link leads a newcomer through sign-in to a first message', async ({
  newDevice,
  open,
  people,
}) => {
  const [ana] = await people('Ana Lima');
  const anaPage = await open(ana, '/profile', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(anaPage, /^Share my username/).click();
  await button(anaPage, 'Share link').click();
  await expect(anaPage.getByText('Link copied')).toBeVisible();
  const link = await anaPage.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${ana.serverUrl}/u/ana`);
  const { pathname } = new URL(link);

  const benPage = await newDevice();
  await benPage.goto(pathname);
  await signInAs(benPage, 'ben.okafor@example.com');
  await field(benPage, 'Username').fill('ben');
  await button(benPage, 'Save').click();
  await expect(heading(benPage, 'Ana Lima')).toBeVisible();
  await button(benPage, 'Message').click();
  await write(benPage, 'found you');

  await anaPage.goto(pathname);
  await expect(button(anaPage, 'Edit your profile')).toBeVisible();
  await button(anaPage, 'Back').click();
  await button(anaPage, /^Ben Okafor/).click();
  await expect(bubble(anaPage, 'found you')).toBeVisible();
});

test('a link to a username that nobody has, or could have, says so', async ({ open, people }) => {
  const [ana] = await people('Ana Lima');
  const page = await open(ana, '/u/nobody');
  await expect(page.getByText('No one with that username')).toBeVisible();
  await page.goto('/u/1!');
  await expect(page.getByText('No one with that username')).toBeVisible();
});

test('a mute shows on the other device, where it can be undone', async ({ open, people }) => {
  const [ana, ben] = await people('Ana Lima', 'Ben Okafor');
  const chatId = ana.chatWith(ben);
  await (await ben.connect()).send(chatId, 'hi');
  const [phone, tablet] = await Promise.all([open(ana, '/u/ben'), open(ana, '/u/ben')]);
  await expect(tablet).toHaveTitle('(1) Linnet');

  await button(phone, 'Mute').click();
  await button(phone, 'Always').click();
  await expect(tablet.getByText('Muted until you unmute it')).toBeVisible();
  await expect(tablet).toHaveTitle('Linnet');
  expect(await ana.chat(chatId)).toMatchObject({ mutedUntil: FOREVER });
  expect(await ben.chat(chatId)).toMatchObject({ mutedUntil: null });

  await button(tablet, 'Unmute').click();
  await expect(button(phone, 'Mute')).toBeVisible();
});

test('a block stops messages until it is lifted under Blocked people', async ({ open, people }) => {
  const [ana, ben] = await people('Ana Lima', 'Ben Okafor');
  const chatId = ana.chatWith(ben);
  await (await ben.connect()).send(chatId, 'hi');
  const page = await open(ana, `/c/${chatId}`);

  await header(page).click();
  await button(page, 'Block').click();
  await button(sheet(page), 'Block').click();
  await expect(button(page, /^Unblock/)).toBeVisible();
  await expect(ben.send(chatId, 'again')).rejects.toMatchObject({ code: 'forbidden' });

  await page.goto('/profile');
  await button(page, 'Blocked people').click();
  await button(page, 'Unblock Ben Okafor').click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await expect(ben.send(chatId, 'sorry')).resolves.toHaveProperty('serverAt');
});

test('a report keeps its reason while offline, and then reaches the operator', async ({
  open,
  people,
  server,
}) => {
  const [ana] = await people('Ana Lima', 'Ben Okafor');
  const page = await open(ana, '/u/ben');
  await button(page, 'Report').click();
  await field(page, 'Reason').fill('Sells watches');

  await page.context().setOffline(true);
  await button(sheet(page), 'Report').click();
  await expect(sheet(page).getByRole('alert')).toContainText("You're offline");
  await page.context().setOffline(false);
  await button(sheet(page), 'Report').click();

  await expect(page.getByText('Report sent')).toBeVisible();
  expect(await server.storage.query('SELECT reason FROM reports')).toEqual([
    { reason: 'Sells watches' },
  ]);
});
