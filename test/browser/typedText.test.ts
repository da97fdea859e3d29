import { expect } from '@playwright/test';
import { tab } from './support/chatList';
import { button, choose, composer, write } from './support/conversation';
import { test } from './support/fixtures';
import { field, sheet } from './support/forms';

test('leaving an unsaved edit, or a named group, asks first', async ({ open, people }) => {
  const [ana, ben] = await people('Ana', 'Ben');
  await (await ana.connect()).send(ana.chatWith(ben), 'helo');
  const page = await open(ana, `/c/${ana.chatWith(ben)}`);

  await choose(page, 'helo', 'Edit');
  await composer(page).fill('hello');
  await button(page, 'Back').click();
  await button(sheet(page), 'Cancel').click();
  await expect(composer(page)).toHaveValue('hello');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await button(page, 'New Group').click();
  await field(page, 'Group name').fill('Trip');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(tab(page, 'Chats')).toBeVisible();
});

test('what was written offline for a group that is then lost can be copied', async ({
  open,
  people,
}) => {
  const [ana, ben, cyd] = await people('Ana', 'Ben', 'Cyd');
  const chatId = await ana.createGroup('Trip', [ben, cyd]);
  const page = await open(ben, `/c/${chatId}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(page.getByText('3 members')).toBeVisible();

  await page.context().setOffline(true);
  await write(page, 'A long story');
  await composer(page).fill('and its end');
  await ana.call(`DELETE /chats/${chatId}/members/${ben.uid}`);
  await page.context().setOffline(false);

  await button(sheet(page), 'Copy').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'A long story\nand its end',
  );
  await button(sheet(page), 'Discard').click();
  await expect(sheet(page)).toBeHidden();
});
