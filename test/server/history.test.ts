import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { setScene, texts } from './scene';

const { pair } = setScene();
const numbers = (from, to) => range(from, to).map(String);

let ana, ben, chatId, sent;
beforeAll(async () => {
  ({ ana, ben, chatId } = await pair());
  sent = await Promise.all(numbers(0, 230).map((text) => ana.send(chatId, text)));
});

async function page(query) {
  const { messages, hasMore, hasNewer } = await ben.call(`GET /chats/${chatId}/messages?${query}`);
  return [texts(messages), hasMore, hasNewer];
}
const changes = (after) => ben.call(`GET /chats/${chatId}/changes?after=${after}`);

test('the newest page has 50, however many are asked for', async () => {
  expect(await page('limit=500')).toEqual([numbers(180, 230), true, false]);
  expect(await page('before=&limit=50')).toEqual([numbers(180, 230), true, false]);
  expect(await page('limit=2')).toEqual([['228', '229'], true, false]);
});

test('pages go back, forward, and around a message', async () => {
  expect(await page(`before=${sent[50].serverAt}`)).toEqual([numbers(0, 50), false, true]);
  expect(await page(`after=${sent[179].serverAt}`)).toEqual([numbers(180, 230), true, false]);
  expect(await page(`around=${sent[100].serverAt}`)).toEqual([numbers(76, 126), true, true]);
});

test('catching up gives what was sent and what was revised since', async () => {
  await ana.call(`PUT ${sent[3].path}/reaction`, { emoji: '👍' });
  const { messages, changedAt, chat } = await changes(sent[99].serverAt);
  expect(texts(messages)).toEqual(['3', ...numbers(100, 230)]);
  expect([changedAt, chat.changedAt]).toEqual([messages[0].changedAt, changedAt]);
  expect((await changes(changedAt)).messages).toEqual([]);
});

test('a device that is far behind, or ahead of the clock, is told to start again', async () => {
  expect(await changes(0)).toEqual({ reset: true });
  expect(await changes(Date.now() + 60_000)).toEqual({ reset: true });
});
