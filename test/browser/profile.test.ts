import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { jpeg } from '../support/pictures';
import { button, header, write } from './support/conversation';
import { test } from './support/fixtures';
import { currentPhoto, field, heading, pickPhoto, sheet } from './support/forms';

test('a profile change shows at once to someone who shares a chat', async ({ open, people }) => {
  const [ana, ben] = await people('Ana Lima', 'Ben Okafor');
  await (await ana.connect()).send(ana.chatWith(ben), 'hi');
  const [anaPage, benPage] = await Promise.all([
    open(ana, '/profile'),
    open(ben, `/c/${ben.chatWith(ana)}`),
  ]);
  await header(benPage).click();

  await field(anaPage, 'Username').fill(' @Ana_Sails ');
  await field(anaPage, 'Display name').fill('Ana L.');
  await field(anaPage, 'Bio').fill('<b>At sea</b>');
  await button(anaPage, 'Save').click();

  await expect(field(anaPage, 'Username')).toHaveValue('ana_sails');
  await expect(button(anaPage, 'Save')).toBeDisabled();
  await expect(heading(benPage, 'Ana L.')).toBeVisible();
  await expect(benPage.getByText('@ana_sails')).toBeVisible();
  await expect(benPage.getByText('<b>At sea</b>')).toBeVisible();
});

test('typed text outlives a change from another device and a refused save', async ({
  open,
  people,
}) => {
  const [ana] = await people('Ana Lima', 'Ben Okafor');
  const page = await open(ana, '/profile');
  await field(page, 'Bio').fill('Half a thou');

  await ana.call('PUT /me', { displayName: 'Ana Elsewhere', bio: 'From the tablet' });
  await expect(field(page, 'Display name')).toHaveValue('Ana Elsewhere');
  await expect(field(page, 'Bio')).toHaveValue('Half a thou');

  await page.route('**/users/check?*', (route) => route.abort());
  await field(page, 'Username').fill('ben');
  await button(page, 'Save').click();
  await expect(field(page, 'Username')).toHaveAccessibleDescription('Username taken');

  await field(page, 'Username').fill('ana');
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await ana.call('GET /me')).toMatchObject({
    displayName: 'Ana Elsewhere',
    bio: 'Half a thou',
  });

  await ana.call('PUT /me', { bio: 'Saved text follows again' });
  await expect(field(page, 'Bio')).toHaveValue('Saved text follows again');
});

test('a failed upload keeps the old photo, and the next one replaces it', async ({
  open,
  people,
}) => {
  const [ana] = await people('Ana Lima');
  const page = await open(ana, '/profile');
  const oldPhoto = ana.serverUrl + ana.me.photoUrl;

  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await pickPhoto(button(page, 'Change Photo'), await jpeg());
  await expect(page.getByText("Can't reach Linnet. Try again.")).toBeVisible();
  await expect(currentPhoto(page)).toHaveAttribute('src', oldPhoto);

  await pickPhoto(button(page, 'Change Photo'), await jpeg());
  await expect(currentPhoto(page)).not.toHaveAttribute('src', oldPhoto);
});

test('Export my data downloads the profile and messages', async ({ open, people }) => {
  const [ana, ben] = await people('Ana Lima', 'Ben Okafor');
  await (await ana.connect()).send(ana.chatWith(ben), 'words to keep');
  const page = await open(ana, '/profile');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Export my data/).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^linnet-[\d-]+\.json$/);
  const exported = await readFile(await download.path(), 'utf8');
  expect(exported).toContain('"ana@example.com"');
  expect(exported).toContain('"words to keep"');
});

test('Sign Out warns of messages that are not sent yet', async ({ open, people }) => {
  const [ana, ben] = await people('Ana Lima', 'Ben Okafor');
  const page = await open(ana, `/c/${ana.chatWith(ben)}`);
  await expect(header(page)).toContainText('Ben Okafor');
  await page.context().setOffline(true);
  await write(page, 'still here');

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, /^Sign Out/).click();
  await expect(sheet(page)).toContainText('You will lose 1 message');
  await button(sheet(page), 'Sign Out').click();

  await expect(button(page, 'Continue with Google')).toBeVisible();
});
