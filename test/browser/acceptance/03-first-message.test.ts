import { expect } from '@playwright/test';
import { chatRow, unreadOf, usernameSearch } from '../support/chatList';
import { button, write } from '../support/conversation';
import { test } from '../support/fixtures';

test('3. A finds B by a username prefix, and "hi" is in B’s Chat List within 2 s, unread', async ({
  people,
  open,
}) => {
  const [ana, ben] = await people('Ana Lima', 'Ben Okafor');
  const [a, b] = await Promise.all([open(ana), open(ben)]);
  await expect(b.getByText('No conversations yet. Find someone by username.')).toBeVisible();

  await button(a, 'New Chat').click();
  await expect(usernameSearch(a)).toBeFocused();
  await usernameSearch(a).fill('zz');
  await expect(a.getByText('No one with that username')).toBeVisible();
  await usernameSearch(a).fill('@Be ');
  await button(a, 'Ben Okafor, @ben').click();
  await write(a, 'hi');

  await expect(chatRow(b, 'Ana Lima').getByText('hi')).toBeVisible({ timeout: 2000 });
  await expect(unreadOf(b, 'Ana Lima')).toHaveText('1');

  await button(a, 'Back').click();
  await expect(chatRow(a, 'Ben Okafor').getByRole('img', { name: 'Delivered' })).toBeVisible();
});
