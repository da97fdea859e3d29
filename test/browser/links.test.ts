import { expect } from '@playwright/test';
import { chatRow } from './support/chatList';
import { bubble, button } from './support/conversation';
import { signInAs, test } from './support/fixtures';

test('a Conversation survives a reload, and its back arrow still leads to the Chat List', async ({
  people,
  open,
}) => {
  const [ana, ben] = await people('Ana', 'Ben');
  await (await ben.connect()).send(ben.chatWith(ana), 'hi');
  const page = await open(ana);
  await chatRow(page, 'Ben').click();
  await expect(page).toHaveURL(`/c/${ana.chatWith(ben)}`);

  await page.reload();
  await expect(bubble(page, 'hi')).toBeVisible();
  await expect(button(page, 'New Chat')).toBeHidden();
  await button(page, 'Back').click();
  await expect(chatRow(page, 'Ben')).toBeVisible();
});

test('a shared link waits while a newcomer signs in and sets up a profile', async ({
  people,
  newDevice,
}) => {
  await people('Ben Okafor');
  const page = await newDevice();
  await page.goto('/u/ben');
  await signInAs(page, 'nina@example.com');
  await page.getByRole('textbox', { name: 'Username' }).fill('nina');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Contact Info' })).toBeVisible();
  await expect(page.getByText('@ben')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'New Chat')).toBeVisible();
});
