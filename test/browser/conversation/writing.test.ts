import { expect } from '@playwright/test';
import {
  bubble,
  button,
  choose,
  composer,
  longPress,
  tickOf,
  write,
} from '../support/conversation';
import { fingerOn } from '../support/finger';
import { test } from './scene';

test("Enter sends, but not with Shift, nor to confirm an input method's candidate", async ({
  scene,
}) => {
  const { ana, ben, openChat } = scene;
  const page = await openChat(ana);
  const inputMethod = await page.context().newCDPSession(page);

  await composer(page).fill('Hello');
  await page.keyboard.press('Shift+Enter');
  await inputMethod.send('Input.imeSetComposition', {
    text: 'にほん',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await inputMethod.send('Input.dispatchKeyEvent', {
    type: 'keyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await inputMethod.send('Input.insertText', { text: '日本' });
  await expect(composer(page)).toHaveValue('Hello\n日本');

  await page.keyboard.press('Enter');
  expect(await ben.hear('message:new')).toMatchObject({ text: 'Hello\n日本' });
  await expect(composer(page)).toBeEmpty();
  await expect(composer(page)).toBeFocused();
});

test('blocks blank text and 4,001 emoji, sends 4,000 whole, and drops a NUL', async ({ scene }) => {
  const { ana, ben, openChat } = scene;
  const page = await openChat(ana);

  await composer(page).fill(' \n\u200B');
  await expect(button(page, 'Send')).toBeDisabled();

  await composer(page).fill('🐦'.repeat(4001));
  await page.keyboard.press('Enter');
  await expect(page.getByText('4001/4000')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(composer(page)).toHaveValue('🐦'.repeat(4001));

  await write(page, 'pas\0ted');
  await write(page, '🐦'.repeat(4000));
  await expect
    .poll(() => ben.heard('message:new').map(({ text }) => text))
    .toEqual(['pasted', '🐦'.repeat(4000)]);
});

test('each chat keeps its own draft, shown in the list and after a restart', async ({
  scene,
  people,
}) => {
  const { ana, chatId, openChat } = scene;
  const [cleo] = await people('Cleo');
  await ana.send(chatId, 'Hi Ben');
  await ana.send(ana.chatWith(cleo), 'Hi Cleo');
  const page = await openChat(ana);

  await composer(page).fill('for Ben');
  await button(page, 'Back').click();
  await page.getByText('Hi Cleo').click();
  await expect(composer(page)).toBeEmpty();
  await composer(page).fill('for Cleo');

  await page.reload();
  await expect(composer(page)).toHaveValue('for Cleo');
  await button(page, 'Back').click();
  await page.getByText('for Ben').click();
  await expect(composer(page)).toHaveValue('for Ben');
});

test('a refused message gives the reason, and can be retried or discarded', async ({ scene }) => {
  const { ana, ben, chatId, openChat } = scene;
  await ben.call(`PUT /me/blocks/${ana.uid}`);
  const reason = await ana.send(chatId, 'Why not?').catch((refusal) => refusal.message);
  const page = await openChat(ana);

  await write(page, 'Keep this');
  await write(page, 'Drop this');
  await expect(page.getByText(reason)).toHaveCount(2);

  await choose(page, 'Drop this', 'Discard');
  await expect(bubble(page, 'Drop this')).toBeHidden();

  await ben.call(`DELETE /me/blocks/${ana.uid}`);
  await button(page, /^Tap to retry/).click();
  await expect(tickOf(page, 'Keep this')).toHaveAccessibleName('Sent');
  expect(await ben.history(chatId)).toMatchObject([{ text: 'Keep this' }]);
});

test('there is no composer once the other person has deleted their account', async ({ scene }) => {
  const { ana, ben, chatId, openChat } = scene;
  const { id } = await ben.send(chatId, 'My secret');
  await ana.send(chatId, 'Noted', { replyToId: id });
  const page = await openChat(ana);
  await longPress(bubble(page, 'My secret'));
  await expect(page.getByRole('dialog')).toBeVisible();

  await ben.call('DELETE /me');
  await expect(page.getByText('This account was deleted')).toBeVisible();
  await expect(composer(page)).toBeHidden();
  await expect(bubble(page, 'Noted')).toContainText('Message deleted');
  await expect(page.getByText('My secret')).toHaveCount(0);
});

test('a finger on Send sends once and leaves the focus in the field, unless it slides off', async ({
  scene: { ana, ben, chatId },
  open,
}) => {
  const page = await open(ana, `/c/${chatId}`, { hasTouch: true, isMobile: true });
  const touch = await fingerOn(page);
  await composer(page).fill('On second');
  await composer(page).evaluate((field) => (field.onblur = () => (field.dataset.left = 'yes')));

  const { x, y } = await button(page, 'Send').boundingBox();
  await touch('touchStart', { x: x + 20, y: y + 20 });
  await touch('touchMove', { x: x - 60, y: y + 20 });
  await touch('touchEnd');
  await page.keyboard.type(' thoughts');
  await button(page, 'Send').tap();
  await expect(tickOf(page, 'On second thoughts')).toHaveAccessibleName('Sent');

  const { messages } = await ben.call(`GET /chats/${chatId}/messages`);
  expect(messages.map(({ text }) => text)).toEqual(['On second thoughts']);
  await expect(composer(page)).not.toHaveAttribute('data-left');
});
