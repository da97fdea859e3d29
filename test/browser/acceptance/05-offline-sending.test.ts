import { expect } from '@playwright/test';
import { bubblesInOrder, tickOf, write } from '../support/conversation';
import { test } from '../support/fixtures';

test('5: two messages written in airplane mode show clocks, then go out in order', async ({
  people,
  open,
}) => {
  const [ana, ben] = await people('Ana', 'Ben');
  const page = await open(ana, `/c/${ana.chatWith(ben)}`);
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.context().setOffline(true);
  await write(page, 'first');
  await write(page, 'second');
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(tickOf(page, 'first')).toHaveAccessibleName('Pending');
  await expect(tickOf(page, 'second')).toHaveAccessibleName('Pending');

  await page.context().setOffline(false);
  await expect
    .poll(() => bubblesInOrder(page))
    .toEqual([expect.stringMatching(/first.*Sent$/), expect.stringMatching(/second.*Sent$/)]);
  expect(await ben.history(ana.chatWith(ben))).toMatchObject([
    { text: 'first' },
    { text: 'second' },
  ]);
});
