import { expect, type Locator, type Page } from '@playwright/test';
import { bubble, button, header, messageList, topOf, write } from '../support/conversation';
import { holdRequest, sendNotes, test } from './scene';

const heightOfHistory = (page: Page) => messageList(page).evaluate((list) => list.scrollHeight);

/** Turns the wheel until `target` is on screen, and lets the list come to rest. */
async function scrollTo(page: Page, target: Locator, step: number) {
  await messageList(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await expect(target).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
  await target.hover();
}

test('neither an older page nor a new message moves what is being read', async ({ scene }) => {
  const { ana, ben, chatId, openChat } = scene;
  await sendNotes(ana, chatId, 1, 70);
  await ana.send(chatId, 'A tall one\n'.repeat(20));
  await sendNotes(ana, chatId, 72, 120);
  const page = await openChat(ana);
  const olderPage = holdRequest(page, /before=/);
  await expect(bubble(page, 'note 120')).toBeInViewport();

  const reading = bubble(page, 'note 72');
  await scrollTo(page, reading, -600);
  await messageList(page).evaluate(
    (list, by) => (list.scrollTop += by),
    (await topOf(reading)) - 150,
  );
  // Most of the tall bubble is now above the screen: the hardest place to keep.
  await reading.hover();
  const [top, height] = [await topOf(reading), await heightOfHistory(page)];
  await (await olderPage).continue();
  await expect.poll(() => heightOfHistory(page)).toBeGreaterThan(height + 1000);
  expect(await topOf(reading)).toBe(top);

  const heightOfTwoPages = await heightOfHistory(page);
  await ben.send(chatId, 'news');
  await expect.poll(() => heightOfHistory(page)).toBeGreaterThan(heightOfTwoPages);
  expect(await topOf(reading)).toBe(top);

  await header(page).click();
  await button(page, 'Back').click();
  await expect.poll(() => topOf(reading)).toBe(top);

  await button(page, 'Jump to latest').click();
  await expect(bubble(page, 'news')).toBeInViewport();
  await sendNotes(ben, chatId, 121, 150);
  await expect(bubble(page, 'note 150')).toBeInViewport();
});

test('opens at the very end of a last message that is taller than the screen', async ({
  scene,
}) => {
  const { ana, ben, chatId, openChat } = scene;
  await ana.send(chatId, 'A tall one\n'.repeat(60));
  const page = await openChat(ana);
  await expect(messageList(page).getByRole('img', { name: 'Sent' })).toBeInViewport();

  await ben.send(chatId, 'news');
  await expect(bubble(page, 'news')).toBeInViewport();
  await expect(button(page, 'Jump to latest')).toBeHidden();
});

test('opens at the unread divider, and reads on from there to the end', async ({ scene }) => {
  const { ana, ben, chatId, openChat } = scene;
  const notes = await sendNotes(ben, chatId, 1, 110);
  await ana.emit('receipt', { chatId, readUpTo: notes[29].serverAt });

  const page = await openChat(ana);
  const divider = page.getByRole('heading', { name: 'Unread messages' });
  await expect(divider).toBeInViewport();
  expect(await topOf(bubble(page, 'note 30'))).toBeLessThan(await topOf(divider));
  expect(await topOf(bubble(page, 'note 31'))).toBeGreaterThan(await topOf(divider));

  await scrollTo(page, bubble(page, 'note 110'), 800);
});

test('a chat with a few unread opens on a full screen, which holds still as older rows come', async ({
  scene: { ana, ben, chatId },
  open,
}) => {
  const notes = await sendNotes(ben, chatId, 1, 45);
  await ana.emit('receipt', { chatId, readUpTo: notes[42].serverAt });
  const page = await open(ana);
  await expect(page.getByText('note 45')).toBeVisible();

  const sights = page.evaluate(async () => {
    const topOf = (note) =>
      document.querySelector(`article[aria-label*="note ${note},"]`)?.getBoundingClientRect().top;
    const seen = new Set();
    while (topOf(10) === undefined) {
      await new Promise(requestAnimationFrame);
      if (topOf(45) !== undefined) seen.add(`${topOf(35)} to ${topOf(45)}`);
    }
    return [...seen];
  });
  await page.getByText('note 45').click();
  expect(await sights).toHaveLength(1);
  await expect(bubble(page, 'note 45')).toBeInViewport();
});

test('a tap on a quote jumps to an original that was never loaded, and sending comes back', async ({
  scene,
}) => {
  const { ana, ben, chatId, openChat } = scene;
  const notes = await sendNotes(ana, chatId, 1, 200);
  await ana.emit('receipt', { chatId, readUpTo: notes[199].serverAt });
  await ben.send(chatId, 'About this', { replyToId: notes[39].id });
  const page = await openChat(ana);

  await button(page, 'In reply to You: note 40').click();
  await expect(bubble(page, 'note 40')).toBeInViewport();

  await write(page, 'Found it');
  await expect(bubble(page, 'Found it')).toBeInViewport();
});

test('marks nothing read while another screen covers the Conversation', async ({ scene }) => {
  const { ana, ben, chatId, openChat } = scene;
  await ana.send(chatId, 'hi');
  const page = await openChat(ana);
  await header(page).click();
  await expect(page.getByText('@ben')).toBeVisible();
  const anasMarks = async () =>
    (await ben.chat(chatId)).receipts.find(({ uid }) => uid === ana.uid);

  const { serverAt } = await ben.send(chatId, 'Are you there?');
  await expect.poll(anasMarks).toMatchObject({ deliveredUpTo: serverAt });
  expect((await anasMarks()).readUpTo).toBeLessThan(serverAt);

  await button(page, 'Back').click();
  await expect.poll(anasMarks).toMatchObject({ readUpTo: serverAt });
});

test('lays Hebrew out right to left, and opens a link in a new tab', async ({ scene, server }) => {
  const { ana, ben, chatId, openChat } = scene;
  const address = `${server.url}/health?a_(b)`;
  await ben.send(chatId, 'שלום, Ana');
  await ben.send(chatId, `(see ${address}).`);
  const page = await openChat(ana);

  await expect(messageList(page).getByText('שלום, Ana')).toHaveCSS('direction', 'rtl');

  const newTab = page.context().waitForEvent('page');
  await page.getByRole('link', { name: address }).click();
  await expect(await newTab).toHaveURL(address);
});
