import { expect } from '@playwright/test';
import { button } from '../support/conversation';
import { signInAs, test } from '../support/fixtures';
import { field } from '../support/forms';

test('2: a short or taken username is refused, and a free one leads to the empty Chat List', async ({
  newDevice,
  people,
}) => {
  await people('Ben Okafor');
  const page = await newDevice();
  await page.goto('/');
  await signInAs(page, 'ana.lima@example.com');
  const username = field(page, 'Username');

  await username.fill('ab');
  await expect(username).toHaveAccessibleDescription('Username must be 3–20 characters');
  await username.fill('Ben');
  await expect(username).toHaveAccessibleDescription('Username taken');
  await username.fill('ana');
  await expect(username).toHaveAccessibleDescription('Username available');
  await button(page, 'Save').click();

  await expect(page.getByText('No conversations yet. Find someone by username.')).toBeVisible();
});
