import { expect } from '@playwright/test';
import { button } from '../support/conversation';
import { test } from '../support/fixtures';
import { currentPhoto, sheet } from '../support/forms';

test('12: with photo access refused, Change Photo points to Settings and keeps the photo', async ({
  open,
  people,
}) => {
  const [ana] = await people('Ana Lima');
  const page = await open(ana, '/profile', { viewport: { width: 1100, height: 844 } });
  await page.getByRole('switch', { name: 'Refuse photo access' }).click();

  await button(page, 'Change Photo').click();
  await expect(sheet(page)).toHaveAccessibleName('Allow photo access in Settings');
  await expect(button(sheet(page), 'Open Settings')).toBeVisible();
  await button(sheet(page), 'Cancel').click();

  await expect(currentPhoto(page)).toHaveAttribute('src', ana.serverUrl + ana.me.photoUrl);
  expect(await ana.call('GET /me')).toMatchObject({ photoUrl: ana.me.photoUrl });
});
