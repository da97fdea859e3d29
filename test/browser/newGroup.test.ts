import { expect } from '@playwright/test';
import { usernameSearch } from './support/chatList';
import { button, header } from './support/conversation';
import { test } from './support/fixtures';

test('Create makes one group, however often it is tapped and though a reply is lost', async ({
  people,
  open,
}) => {
  const [ana] = await people('Ana', 'Ben', 'Bea');
  const page = await open(ana, '/new-group');
  await usernameSearch(page).fill('be');
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await page.getByRole('checkbox', { name: 'Bea' }).press('Space');
  await button(page, 'Create').click();
  await expect(page.getByText("Group name can't be empty")).toBeVisible();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Trip');

  await page.route('**/chats', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Create').click();
  await expect(page.getByRole('alert')).toContainText(/try again/i);

  await button(page, 'Create').dblclick();
  await expect(header(page)).toContainText('3 members');
  expect((await ana.call('GET /chats')).chats).toHaveLength(1);
});
