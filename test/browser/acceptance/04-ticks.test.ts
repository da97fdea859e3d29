import { expect } from '@playwright/test';
import { bubble, tickOf, write } from '../support/conversation';
import { test } from '../support/fixtures';

test('4: one tick while Ben is offline, two once he is online, coloured once he opens the chat', async ({
  people,
  open,
}) => {
  const [ana, ben] = await people('Ana', 'Ben');
  const anaPage = await open(ana, `/c/${ana.chatWith(ben)}`);
  await expect(anaPage.getByText('No messages yet')).toBeVisible();
  const tick = tickOf(anaPage, 'hi');

  await write(anaPage, 'hi');
  await expect(tick).toHaveAccessibleName('Sent');

  const benPage = await open(ben);
  await expect(tick).toHaveAccessibleName('Delivered');
  const plain = await tick.evaluate((ticks) => getComputedStyle(ticks).color);

  await benPage.getByText('hi', { exact: true }).click();
  await expect(tick).toHaveAccessibleName('Read');
  await expect(tick).not.toHaveCSS('color', plain);
  await expect(bubble(anaPage, 'hi')).toHaveAccessibleName(/^You: hi, \d+:\d\d\s[AP]M, Read$/);
});
