import { expect, type Locator } from '@playwright/test';
import { jpeg, picture } from '../../support/pictures';
import { bubble, button, composer, longPress, tickOf, write } from '../support/conversation';
import { holdRequest, test } from './scene';

const expectLoaded = (within: Locator, width: number) =>
  expect(within.locator('img').last()).toHaveJSProperty('naturalWidth', width);

test('a picked photo goes up with its caption, has its size before it loads, and zooms', async ({
  scene,
}) => {
  const { ana, ben, openChat } = scene;
  const [anaPage, benPage] = await Promise.all([openChat(ana), openChat(ben)]);
  const upload = holdRequest(anaPage, '**/media');

  const chooser = anaPage.waitForEvent('filechooser');
  await button(anaPage, 'Add photo').click();
  await (
    await chooser
  ).setFiles({ name: 'sea.jpg', mimeType: 'image/jpeg', buffer: await jpeg(800, 600) });
  await expect(button(anaPage, 'Remove photo')).toBeVisible();
  await write(anaPage, 'The sea');
  await expect(anaPage.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  const download = holdRequest(benPage, '**/media/*');
  await (await upload).continue();

  const received = bubble(benPage, 'Photo, The sea');
  const { width, height } = await received.boundingBox();
  await (await download).continue();
  await expectLoaded(received, 800);
  expect(await received.boundingBox()).toMatchObject({ width, height });

  await longPress(received);
  await expect(benPage.getByRole('dialog')).toHaveAccessibleName('Message options');
  await benPage.keyboard.press('Escape');

  await button(received, 'View photo').click();
  const viewer = benPage.getByRole('dialog', { name: 'Photo viewer' });
  await expectLoaded(viewer, 800);
  await viewer.locator('img').dblclick();
  await expect
    .poll(async () => (await viewer.locator('img').boundingBox()).width)
    .toBeGreaterThan(800);
  await button(viewer, 'Close').click();
  await expect(viewer).toBeHidden();
});

test('a pasted photo outlasts a restart before its upload', async ({ scene, open }) => {
  const { ana, ben, chatId } = scene;
  const page = await open(ana, `/c/${chatId}`, { permissions: ['clipboard-write'] });
  const upload = holdRequest(page, '**/media');

  await composer(page).click();
  await page.evaluate(
    (bytes) => {
      const image = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
      return navigator.clipboard.write([new ClipboardItem({ [image.type]: image })]);
    },
    [...(await picture(300, 200).png().toBuffer())],
  );
  await page.keyboard.press('ControlOrMeta+V');
  await button(page, 'Send').click();
  await expectLoaded(bubble(page, 'Photo'), 300);
  await upload;

  await page.reload();
  await expect(tickOf(page, 'Photo')).toHaveAccessibleName('Sent');
  expect(await ben.history(chatId)).toMatchObject([{ text: '', photoWidth: 300 }]);
});
