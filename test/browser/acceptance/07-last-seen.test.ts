import { expect } from '@playwright/test';
import { header } from '../support/conversation';
import { test } from '../support/fixtures';

test('7: "last seen" counts from the moment Ben closed the app', async ({ people, open }) => {
  const [ana, ben] = await people('Ana', 'Ben');
  const { chatId } = await (await ana.connect()).send(ana.chatWith(ben), 'hi');
  const [anaPage, benPage] = await Promise.all([open(ana, `/c/${chatId}`), open(ben)]);
  await expect(header(anaPage)).toContainText('online');

  const closedAt = Date.now();
  await benPage.close();
  await expect(header(anaPage)).toContainText('last seen just now');
  const { lastOnlineAt } = await ana.call(`GET /users/${ben.uid}`);
  expect(lastOnlineAt).toBeGreaterThanOrEqual(closedAt);

  await anaPage.clock.setSystemTime(Date.now() + 5.5 * 60_000);
  await anaPage.reload();
  await expect(header(anaPage)).toContainText('last seen 5 minutes ago');
});
