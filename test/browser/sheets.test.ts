import { expect } from '@playwright/test';
import { tab } from './support/chatList';
import { button } from './support/conversation';
import { test } from './support/fixtures';
import { field, sheet } from './support/forms';

test('a sheet takes the keyboard, keeps it, and gives it back on Escape', async ({
  open,
  people,
}) => {
  const [ana] = await people('Ana Lima');
  const page = await open(ana, '/profile');

  await button(page, 'Delete Account').press('Enter');
  await expect(sheet(page)).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(field(page, 'Type DELETE to confirm')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(button(page, 'Delete Account')).toBeFocused();
  await expect(button(page, 'Dismiss')).toBeHidden();
});

test('a tap beside a sheet closes it, unless that would lose typed text', async ({
  open,
  people,
}) => {
  const [ana] = await people('Ana Lima', 'Ben Okafor');
  const page = await open(ana, '/u/ben');
  const position = { x: 200, y: 100 };

  await button(page, 'Report').click();
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await button(page, 'Dismiss').click({ position });
  await expect(sheet(page)).toBeHidden();

  await button(page, 'Report').click();
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await field(page, 'Reason').fill('A long story');
  await expect(button(page, 'Dismiss')).toBeHidden();
  await page.mouse.click(position.x, position.y);
  await field(page, 'Reason').press('Escape');
  await button(sheet(page), 'Report').click();
  await expect(page.getByText('Report sent')).toBeVisible();
});

test("a sheet does not follow the browser's Back button to another screen", async ({
  open,
  people,
}) => {
  const [ana] = await people('Ana Lima');
  const page = await open(ana);
  await tab(page, 'Profile').click();
  await button(page, 'Delete Account').click();
  await expect(sheet(page)).toBeVisible();

  await page.goBack();
  await expect(sheet(page)).toBeHidden();
});
