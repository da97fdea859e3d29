import { expect } from '@playwright/test';
import { composer, header } from '../support/conversation';
import { test } from '../support/fixtures';

test('6: "typing…" shows within 2 s, and goes within 5 s of the last key', async ({
  people,
  open,
}) => {
  const [ana, ben] = await people('Ana', 'Ben');
  const { chatId } = await (await ana.connect()).send(ana.chatWith(ben), 'hi');
  ana.socket.close();
  const [anaPage, benPage] = await Promise.all([
    open(ana, `/c/${chatId}`),
    open(ben, `/c/${chatId}`),
  ]);
  await expect(header(anaPage)).toContainText('online');
  await expect(header(benPage)).toContainText('online');
  const statusWithin = (timeout: number) =>
    expect.poll(() => header(anaPage).textContent(), { timeout, intervals: [50] });

  await composer(benPage).press('h');
  await statusWithin(2000).toContain('typing…');

  await composer(benPage).pressSequentially('ello', { delay: 200 });
  await statusWithin(5000).toContain('online');
});
