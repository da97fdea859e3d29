import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';
import type { Client } from '../../support/client';
import { bubble, messageList, topOf } from '../support/conversation';
import { sendNotes, test } from './scene';

async function sendUnevenNotes(senders: Client[], chatId: string, count: number) {
  for (const number of range(count)) {
    const sender = number % 7 ? senders[0] : senders.at(-1);
    await sender.send(chatId, `note ${number}${'\nmore'.repeat(number % 23 ? number % 2 : 25)}`);
  }
}

async function expectExactStepsUpTo(page: Page, text: string) {
  const roomAbove = () => messageList(page).evaluate((list) => list.scrollTop);
  const labelNearTop = () =>
    page.getByRole('article').evaluateAll((bubbles) => {
      const topOf = (bubble) => bubble.getBoundingClientRect().top;
      const lowestFirst = bubbles.sort((a, b) => topOf(b) - topOf(a));
      return lowestFirst.find((bubble) => topOf(bubble) < 200).ariaLabel;
    });

  let expectLastStepToHold = async () => {};
  while (await bubble(page, text).isHidden()) {
    await expect.poll(roomAbove).toBeGreaterThanOrEqual(500);
    const reading = page.getByRole('article', { name: await labelNearTop() });
    const top = await topOf(reading);
    await expectLastStepToHold();

    await page.mouse.wheel(0, -500);
    expectLastStepToHold = () => expect.poll(() => topOf(reading)).toBe(top + 500);
    await expectLastStepToHold();
  }
}

test('each turn of the wheel moves uneven messages by just that much, page after page', async ({
  scene: { ana, chatId, openChat },
}) => {
  await sendUnevenNotes([ana], chatId, 120);
  const page = await openChat(ana);
  await bubble(page, 'note 118').hover();
  await expectExactStepsUpTo(page, 'note 2');
});

test('the place is kept as well in an open group that was loaded afresh after a long absence', async ({
  scene: { ana, ben },
  people,
  open,
}) => {
  const chatId = await ana.createGroup('Trip', [ben, ...(await people('Cleo'))]);
  await ana.send(chatId, 'hi');
  const page = await open(ana, `/c/${chatId}`);
  await expect(bubble(page, 'hi')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/You.re offline/).last()).toBeVisible();
  await sendUnevenNotes([ana, ben], chatId, 220);
  await page.context().setOffline(false);

  await bubble(page, 'note 218').hover();
  await expectExactStepsUpTo(page, 'note 80');
});

test('a message that grows above the screen does not move what is being read', async ({
  scene: { ana, chatId, openChat },
}) => {
  const notes = await sendNotes(ana, chatId, 1, 45);
  const page = await openChat(ana);
  await expect(bubble(page, 'note 10')).toBeVisible();
  await bubble(page, 'note 40').hover();
  const top = (await topOf(bubble(page, 'note 30'))) + 300;
  await page.mouse.wheel(0, -300);
  await expect.poll(() => topOf(bubble(page, 'note 30'))).toBe(top);

  await ana.call(`PATCH /chats/${chatId}/messages/${notes[14].id}`, { text: 'a\ntall\nedit' });
  await expect(bubble(page, 'a tall edit')).toBeVisible();
  expect(await topOf(bubble(page, 'note 30'))).toBe(top);
});

test('older rows come while the scrolling goes on, and not only once it stops', async ({
  scene: { ana, chatId, openChat },
}) => {
  await sendNotes(ana, chatId, 1, 120);
  const page = await openChat(ana);
  await expect(bubble(page, 'note 100')).toBeVisible();

  await messageList(page).evaluate((list) => {
    const step = () => {
      list.scrollTop += list.scrollTop > 200 ? -100 : 50;
      requestAnimationFrame(step);
    };
    step();
  });
  await expect(bubble(page, 'note 1')).toBeVisible();
});
