import { expect } from '@playwright/test';
import { jpeg } from '../support/pictures';
import { chatRow } from './support/chatList';
import { button, composer, write } from './support/conversation';
import { test } from './support/fixtures';

test('a row shows typing, a photo, an unsend, a draft and what waits in the outbox', async ({
  people,
  open,
}) => {
  const [ana, ben] = await people('Ana', 'Ben');
  const chatId = ben.chatWith(ana);
  await (await ben.connect()).send(chatId, 'hi');
  const page = await open(ana);
  const row = chatRow(page, 'Ben');
  await expect(row).toHaveAccessibleName(/ hi 1 unread$/);

  await ben.emit('typing', { chatId });
  await expect(row).toHaveAccessibleName(/ typing… 1 unread$/);
  const photo = await ben.send(chatId, '', { photoUrl: await ben.upload(await jpeg()) });
  await expect(row).toHaveAccessibleName(/ Photo 2 unread$/);
  await ben.call(`DELETE ${photo.path}`);
  await expect(row).toHaveAccessibleName(/ Message unsent 1 unread$/);

  await row.click();
  await composer(page).fill('On my');
  await button(page, 'Back').click();
  await expect(row).toContainText('Draft:On my');

  await page.context().setOffline(true);
  await row.click();
  await write(page, 'On my way');
  await button(page, 'Back').click();
  await expect(row).toHaveAccessibleName(/ Pending On my way/);
});

test('in a long list, a chat with a new message comes into view at the top', async ({
  people,
  open,
}) => {
  const [ana, ben, cleo] = await people('Ana', 'Ben', 'Cleo');
  const oldest = await ben.createGroup('Oldest', [ana, cleo]);
  for (let number = 1; number <= 30; number++) await ben.createGroup(`Club ${number}`, [ana, cleo]);
  const page = await open(ana);
  const top = await chatRow(page, 'Club 30').boundingBox();

  await (await ben.connect()).send(oldest, 'Anyone still here?');
  await expect.poll(() => chatRow(page, 'Oldest').boundingBox()).toEqual(top);
});
