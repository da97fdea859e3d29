import { expect, type Page } from '@playwright/test';
import { bubble, button, choose, composer, write } from '../support/conversation';
import { fingerOn } from '../support/finger';
import { test } from './scene';

async function swipeRight(page: Page, text: string, distance: number) {
  await bubble(page, text).hover();
  const { x, y, width, height } = await bubble(page, text).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('a swipe or the sheet starts a reply, and the other person sees its quote', async ({
  scene,
}) => {
  const { ana, ben, chatId, openChat } = scene;
  await ben.send(chatId, 'Lunch?');
  await ben.send(chatId, 'Or dinner?');
  const [anaPage, benPage] = await Promise.all([openChat(ana), openChat(ben)]);

  await swipeRight(anaPage, 'Lunch?', 60);
  await expect(composer(anaPage)).toBeFocused();
  await swipeRight(anaPage, 'Or dinner?', 30);
  await write(anaPage, 'No');
  await expect(button(bubble(benPage, 'No'), 'In reply to You: Lunch?')).toBeVisible();

  await choose(anaPage, 'Or dinner?', 'Reply');
  await expect(composer(anaPage)).toBeFocused();
  await write(anaPage, 'Yes');
  await expect(button(bubble(benPage, 'Yes'), 'In reply to You: Or dinner?')).toBeVisible();
});

test('a finger slides only the message under it, and a long-press beside the messages opens none', async ({
  scene: { ana, ben, chatId },
  open,
}) => {
  await ben.send(chatId, 'Lunch?');
  await ben.send(chatId, 'Or dinner?');
  const page = await open(ana, `/c/${chatId}`, { hasTouch: true, isMobile: true });
  const touch = await fingerOn(page);
  const leftOf = async (text) => (await bubble(page, text).boundingBox()).x;

  await bubble(page, 'Lunch?').tap({ trial: true });
  const { x, y } = await bubble(page, 'Lunch?').boundingBox();
  await touch('touchStart', { x: x + 40, y: y + 20 });
  for (const by of [60, 80, 100, 160]) await touch('touchMove', { x: x + by, y: y + 20 });
  await expect.poll(() => leftOf('Lunch?')).toBeGreaterThan(x + 50);
  expect(await leftOf('Or dinner?')).toBe(x);
  await touch('touchEnd');
  await write(page, 'No');
  await expect(button(bubble(page, 'No'), 'In reply to Ben: Lunch?')).toBeVisible();

  await touch('touchStart', { x: 200, y: 200 });
  await page.waitForTimeout(700);
  await touch('touchEnd');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an edit is kept while offline, then marked; unsending takes the text away', async ({
  scene,
}) => {
  const { ana, ben, chatId, openChat } = scene;
  const { id } = await ana.send(chatId, 'At seven');
  await ben.send(chatId, 'Fine', { replyToId: id });
  const [anaPage, benPage] = await Promise.all([openChat(ana), openChat(ben)]);
  await composer(anaPage).fill('A draft');

  await choose(anaPage, 'At seven', 'Edit');
  await expect(composer(anaPage)).toHaveValue('At seven');
  await composer(anaPage).fill('At eight');
  await anaPage.context().setOffline(true);
  await button(anaPage, 'Save').click();
  await expect(anaPage.getByText('Connect and try again')).toBeVisible();
  await anaPage.context().setOffline(false);
  await button(anaPage, 'Save').click();
  await expect(bubble(benPage, 'At eight')).toContainText('edited');
  await expect(composer(anaPage)).toHaveValue('A draft');

  await choose(anaPage, 'At eight', 'Unsend');
  await button(anaPage.getByRole('dialog', { name: 'Unsend this message?' }), 'Unsend').click();
  await expect(bubble(benPage, 'Message unsent')).toBeVisible();
  await expect(benPage.getByText('At eight')).toHaveCount(0);
});

test('each person has one reaction, and a tap on the pills tells who', async ({ scene }) => {
  const { ana, ben, chatId, openChat } = scene;
  await ben.send(chatId, 'We won');
  const [anaPage, benPage] = await Promise.all([openChat(ana), openChat(ben)]);

  await choose(anaPage, 'We won', 'React with 👍');
  await expect(button(benPage, 'Reactions: 👍 1')).toBeVisible();
  await choose(anaPage, 'We won', 'React with 😮');
  await button(benPage, 'Reactions: 😮 1').click();
  await expect(benPage.getByRole('dialog', { name: 'Reactions' })).toContainText('@ana😮');

  await choose(anaPage, 'We won', 'Remove 😮');
  await expect(button(benPage, /^Reactions/)).toBeHidden();
});

test('copies a message, and forwards it to another chat', async ({ scene, people, open }) => {
  const { ana, ben, chatId } = scene;
  const [cleo] = await people('Cleo');
  await ana.send(ana.chatWith(cleo), 'Hi Cleo');
  await ben.send(chatId, 'Gate 12');
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(ana, `/c/${chatId}`, { permissions });

  await choose(page, 'Gate 12', 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Gate 12');

  await cleo.connect();
  await choose(page, 'Gate 12', 'Forward');
  await page.getByRole('textbox', { name: 'Search chats' }).fill('cleo');
  await page.getByRole('checkbox').click();
  await button(page, 'Forward to 1 chat').click();
  expect(await cleo.hear('message:new')).toMatchObject({ senderId: ana.uid, text: 'Gate 12' });
});

test("reports and blocks from someone else's message", async ({ scene, server }) => {
  const { ana, ben, chatId, openChat } = scene;
  const { id } = await ben.send(chatId, 'Buy now');
  const page = await openChat(ana);

  await choose(page, 'Buy now', 'Report');
  const report = page.getByRole('dialog', { name: /^Report/ });
  await report.getByRole('textbox').fill('Spam');
  await button(report, 'Report').click();
  await expect(report).toBeHidden();
  expect(JSON.stringify(await server.storage.query('SELECT * FROM reports'))).toContain(id);

  await choose(page, 'Buy now', 'Block');
  await button(page.getByRole('dialog', { name: 'Block Ben?' }), 'Block').click();
  await expect(page.getByText('You blocked Ben.')).toBeVisible();
  await expect(ben.send(chatId, 'Last chance')).rejects.toThrow();

  await button(page, 'Unblock').click();
  await expect(composer(page)).toBeVisible();
});
