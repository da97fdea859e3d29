import { FOREVER } from '@linnet/protocol';
import { expect, type Page } from '@playwright/test';
import type { FakePush } from '../../dev/app/fakePush';
import { chatRow, tab, unreadOf } from './support/chatList';
import { bubble, button } from './support/conversation';
import { test } from './support/fixtures';

declare const fakePush: FakePush;
declare const shown: { title: string; body?: string; onclick(): void }[];

/** Runs in the page: a test can neither see nor tap the system's own prompt and notifications. */
function recordNotifications() {
  class Recorded {
    static permission = 'default';
    static async requestPermission() {
      sessionStorage.prompts = Number(sessionStorage.prompts ?? 0) + 1;
      return (Recorded.permission = 'granted');
    }
    constructor(title: string, { body }: NotificationOptions) {
      shown.push(Object.assign(this, { title, body, onclick() {} }));
    }
    close() {}
  }
  Object.assign(window, { Notification: Recorded, shown: [] });
}

const prompts = (page: Page) => page.evaluate(() => Number(sessionStorage.prompts ?? 0));
const notifications = (page: Page) =>
  page.evaluate(() => shown.map(({ title, body }) => ({ title, body })));

const hideTab = (page: Page) =>
  page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

test('a message for a chat that is not on screen shows one banner, which opens the chat', async ({
  people,
  open,
}) => {
  const [ana, ben, cleo] = await people('Ana', 'Ben', 'Cleo');
  await Promise.all([ben.connect(), cleo.connect()]);
  await cleo.send(cleo.chatWith(ana), 'psst');
  await ana.call(`PUT /chats/${ana.chatWith(cleo)}/mute`, { until: FOREVER });
  const page = await open(ana);
  const banner = page.getByRole('alert');
  await expect(chatRow(page, 'Cleo')).toBeVisible();

  await test.step('nothing on the Chat List, but the title counts it', async () => {
    await ben.send(ben.chatWith(ana), 'one');
    await expect(page).toHaveTitle('(1) Linnet');
    expect(await banner.count()).toBe(0);
  });

  await test.step('the same message by socket and by push is one banner', async () => {
    await tab(page, 'Profile').click();
    await ben.send(ben.chatWith(ana), 'two');
    await expect(banner).toContainText('two');
    await button(banner, 'Dismiss').click();
    await expect(banner).toBeHidden();
    const message = await ben.hear('message:new', ({ text }) => text === 'two');
    await page.evaluate((pushed) => fakePush.receive(pushed), message);
  });

  await test.step('a muted chat stays quiet', async () => {
    await cleo.send(cleo.chatWith(ana), 'psst again');
    await expect(page.getByText('psst again')).toBeAttached();
    expect(await banner.count()).toBe(0);
  });

  await ben.send(ben.chatWith(ana), 'three');
  await button(banner, 'Ben three').click();
  await expect(bubble(page, 'three')).toBeVisible();
  await expect(page).toHaveTitle('Linnet');
});

test('permission is asked once, after the first chat opens; then a hidden tab notifies', async ({
  people,
  open,
}) => {
  const [ana, ben, cleo] = await people('Ana', 'Ben Okafor', 'Cleo');
  const trip = await (await ben.connect()).createGroup('Trip', [ana, cleo]);
  const page = await open(ana);
  await page.addInitScript(recordNotifications);
  await page.reload();

  await expect(chatRow(page, 'Trip')).toBeVisible();
  expect(await prompts(page)).toBe(0);
  await chatRow(page, 'Trip').click();
  await expect.poll(() => prompts(page)).toBe(1);
  await button(page, 'Back').click();

  await hideTab(page);
  await ben.send(trip, 'Tickets booked');
  await expect(unreadOf(page, 'Trip')).toHaveText('1');
  await expect
    .poll(() => notifications(page))
    .toEqual([{ title: 'Trip', body: 'Ben: Tickets booked' }]);

  await page.evaluate(() => shown[0]!.onclick());
  await expect(bubble(page, 'Tickets booked')).toBeVisible();
  expect(await prompts(page)).toBe(1);
});
