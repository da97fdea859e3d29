import { expect } from '@playwright/test';
import { chatRow } from '../support/chatList';
import { bubble, button, messageList } from '../support/conversation';
import { signInAs, test } from '../support/fixtures';

test('10. on a second device the full history of all chats appears', async ({
  people,
  newDevice,
}) => {
  const [ana, ben, cleo] = await people('Ana', 'Ben', 'Cleo');
  await Promise.all([ana.connect(), ben.connect()]);
  for (let number = 1; number <= 60; number++) {
    await (number % 2 ? ana : ben).send(ana.chatWith(ben), `note ${number}`);
  }
  await ben.send(await ana.createGroup('Trip', [ben, cleo]), 'When do we leave?');

  const second = await newDevice();
  await second.goto('/');
  await signInAs(second, ana.me.email);

  await chatRow(second, 'Trip').click();
  await expect(bubble(second, 'When do we leave?')).toBeVisible();
  await button(second, 'Back').click();

  await chatRow(second, 'Ben').click();
  await messageList(second).hover();
  for (const [text, wheel] of [
    ['note 60', 1500],
    ['note 1', -1500],
  ] as const) {
    await expect(async () => {
      await second.mouse.wheel(0, wheel);
      await expect(bubble(second, text)).toBeInViewport({ timeout: 300 });
    }).toPass();
  }
});
