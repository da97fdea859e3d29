import { expect } from '@playwright/test';
import { jpeg } from '../support/pictures';
import { button, header } from './support/conversation';
import { test } from './support/fixtures';
import { field, heading, pickPhoto, sheet } from './support/forms';

test("an admin's changes reach a member's Group Info, which closes when they are removed", async ({
  open,
  people,
}) => {
  const [ana, ben, cyd] = await people('Ana Lima', 'Ben Okafor', 'Cyd Tan');
  const chatId = await ana.createGroup('Trip', [ben, cyd]);
  const [anaPage, benPage] = await Promise.all([
    open(ana, `/c/${chatId}/info`),
    open(ben, `/c/${chatId}`),
  ]);
  await header(benPage).click();

  await button(anaPage, 'Rename').click();
  await field(anaPage, 'Group name').fill(' ');
  await expect(button(anaPage, 'Save')).toBeDisabled();
  await field(anaPage, 'Group name').fill(' Lisbon ');
  await field(anaPage, 'Group name').press('Enter');
  await expect(heading(benPage, 'Lisbon')).toBeVisible();

  await pickPhoto(button(anaPage, 'Change Photo'), await jpeg());
  await expect(button(anaPage, 'Remove Photo')).toBeVisible();
  const { photoUrl } = await ben.chat(chatId);
  await expect(benPage.locator(`img[src$="${photoUrl}"]:visible`)).toBeVisible();

  await button(anaPage, 'Cyd Tan, @cyd').click();
  await button(anaPage, 'Make Admin').click();
  await expect(button(benPage, 'Cyd Tan, @cyd, Admin')).toBeVisible();

  await button(anaPage, 'Ben Okafor, @ben').click();
  await button(anaPage, 'Remove Member').click();
  await button(anaPage, 'Remove').click();
  await expect(benPage.getByText('You are no longer in this group')).toBeVisible();
  await expect(benPage.getByText('No conversations yet.')).toBeVisible();
  await expect(heading(anaPage, '2 members')).toBeVisible();
  await expect(sheet(anaPage)).toBeHidden();
});

test('the last admin is told who takes over, and leaves', async ({ open, people }) => {
  const [ana, ben, cyd] = await people('Ana Lima', 'Ben Okafor', 'Cyd Tan');
  const info = `/c/${await ana.createGroup('Trip', [ben, cyd])}/info`;
  const [anaPage, benPage] = await Promise.all([open(ana, info), open(ben, info)]);

  await button(anaPage, 'Leave Group').click();
  await expect(sheet(anaPage)).toContainText('becomes admin');
  await button(anaPage, 'Leave').click();

  await expect(anaPage.getByText('No conversations yet.')).toBeVisible();
  await expect(button(benPage, 'Rename')).toBeVisible();
});
