import { expect } from '@playwright/test';
import { signInAs, test } from '../support/fixtures';
import { currentPhoto, field, heading } from '../support/forms';

test('1: a first sign-in opens Profile Setup with the Google name and photo', async ({
  newDevice,
}) => {
  const page = await newDevice();
  await page.goto('/');
  await signInAs(page, 'ana.lima@example.com');

  await expect(heading(page, 'Profile Setup')).toBeVisible();
  await expect(field(page, 'Display name')).toHaveValue('Ana Lima');
  await expect(currentPhoto(page)).toHaveAttribute('src', /\/media\//);
  await expect(currentPhoto(page)).not.toHaveJSProperty('naturalWidth', 0);
});
