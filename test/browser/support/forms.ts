import type { Locator, Page } from '@playwright/test';
import { button } from './conversation';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const sheet = (page: Page) => page.getByRole('dialog');

/** The picture inside Change Photo. While one fades into the next, the newer comes last. */
export const currentPhoto = (page: Page) => button(page, 'Change Photo').locator('img').last();

/** Taps a control that opens the photo library, and picks a file of these bytes. */
export async function pickPhoto(control: Locator, buffer: Buffer) {
  const chooser = control.page().waitForEvent('filechooser');
  await control.click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
