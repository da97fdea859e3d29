import { expect } from '@playwright/test';
import { button, header } from '../support/conversation';
import { test } from '../support/fixtures';
import { sheet } from '../support/forms';

test('9: Group Info shows Rename and Remove controls only to admins', async ({ open, people }) => {
  const [ana, ben, cy] = await people('Ana Lima', 'Ben Okafor', 'Cyd Tan');
  const chatId = await ana.createGroup('Trip', [ben, cy]);
  const page = await open(ben, `/c/${chatId}`);
  const adminControls = button(page, /Rename|Remove|Change Photo|Add Member|Make Admin/);

  await header(page).click();
  await expect(button(page, 'Leave Group')).toBeVisible();
  await button(page, 'Cyd Tan, @cyd').click();
  await expect(button(sheet(page), 'Message')).toBeVisible();
  await expect(adminControls).toHaveCount(0);

  await ana.call(`PUT /chats/${chatId}/admins/${ben.uid}`);
  await expect(adminControls).toHaveCount(5);
});
