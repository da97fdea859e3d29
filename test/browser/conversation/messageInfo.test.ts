import { expect, type Locator } from '@playwright/test';
import { bubble, button, longPress } from '../support/conversation';
import { test } from './scene';

const TIME = /Today, \d+:\d\d/;
const moment = (within: Locator, state: string) => within.getByRole('group', { name: `${state}:` });

test("a direct message's times fill in while Message Info is open", async ({ scene }) => {
  const { ana, ben, chatId, openChat } = scene;
  const { serverAt } = await ana.send(chatId, 'hi');
  const page = await openChat(ana);
  const info = page.getByRole('dialog', { name: 'Message Info' });

  await longPress(bubble(page, 'hi'));
  await expect(moment(info, 'Sent')).toContainText(TIME);
  await expect(moment(info, 'Delivered')).toContainText('Not yet');

  await ben.emit('receipt', { chatId, deliveredUpTo: serverAt });
  await expect(moment(info, 'Delivered')).toContainText(TIME);
  await expect(moment(info, 'Read')).toContainText('Not yet');

  await ben.emit('receipt', { chatId, readUpTo: serverAt });
  await expect(moment(info, 'Read')).toContainText(TIME);
});

test('in a group, Message Info has a row per member, and opens by keyboard', async ({
  scene,
  people,
  open,
}) => {
  const { ana, ben } = scene;
  const chatId = await ana.createGroup('Trip', [ben, ...(await people('Cleo'))]);
  const { serverAt } = await ana.send(chatId, 'hi');
  await ben.emit('receipt', { chatId, readUpTo: serverAt });
  const page = await open(ana, `/c/${chatId}`);
  const rows = page.getByRole('dialog', { name: 'Message Info' }).getByRole('listitem');

  await button(page, 'Options').press('Enter');
  await expect(rows).toContainText(['Ben', 'Cleo']);
  await expect(moment(rows.first(), 'Read')).toContainText(TIME);
  await expect(moment(rows.last(), 'Delivered')).toContainText('Not yet');

  await page.keyboard.press('Escape');
  await expect(button(page, 'Options')).toBeFocused();
});
