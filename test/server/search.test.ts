import { range } from 'es-toolkit';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { setScene, texts } from './scene';

const { pair, group } = setScene();
const search = (client, query) => client.call(`GET /messages/search?${new URLSearchParams(query)}`);

let ana, ben, chatId;
beforeAll(async () => {
  ({ ana, ben, chatId } = await pair());
  const written = [
    'Meet at the Café (Øster)',
    'Đường phố',
    '明日は東京タワーに行きます',
    '我们明天去北京吧',
    'ΟΔΌΣ Straße',
    '안녕하세요',
    "it's 100% fine",
    'مَرْحَبًا',
    'おはよう。',
  ];
  for (const text of written) await ben.send(chatId, text);
  const others = await pair();
  await others.ana.send(others.chatId, 'A private café');
});

test.each([
  ['CAFE', 'Meet at the Café (Øster)'],
  ['oster mee', 'Meet at the Café (Øster)'],
  ['duong pho', 'Đường phố'],
  ['東京', '明日は東京タワーに行きます'],
  ['ﾀﾜｰ', '明日は東京タワーに行きます'],
  ['北京', '我们明天去北京吧'],
  ['οδοσ strasse', 'ΟΔΌΣ Straße'],
  ['안녕', '안녕하세요'],
  ['it’s', "it's 100% fine"],
  ['مرحبا', 'مَرْحَبًا'],
])('%s finds %s, and nothing else', async (q, expected) => {
  expect(texts((await search(ana, { q })).messages)).toEqual([expected]);
});

test.each(['afe', '京東', '%', '_', '?!…', '。', '\\', '', 'private'])(
  '%j finds nothing',
  async (q) => {
    expect(await search(ana, { q })).toEqual({ messages: [], users: [], hasMore: false });
  },
);

test('search follows edits and unsends, and can keep to one chat', async () => {
  const { ana, ben, chatId } = await group();
  await ana.call(`PATCH ${(await ana.send(chatId, 'apple')).path}`, { text: 'pear one' });
  await ana.call(`DELETE ${(await ana.send(chatId, 'apple pear')).path}`);
  await ana.send(ana.chatWith(ben), 'pear two');

  expect((await search(ben, { q: 'apple' })).messages).toEqual([]);
  expect(texts((await search(ben, { q: 'pear', chatId: '', before: '' })).messages)).toEqual([
    'pear two',
    'pear one',
  ]);
  expect(texts((await search(ben, { q: 'pear', chatId })).messages)).toEqual(['pear one']);
});

test('paging loses nothing when chats share their times', async () => {
  const frozen = vi.spyOn(Date, 'now').mockReturnValue(Date.now());
  onTestFinished(() => frozen.mockRestore());
  const { ana, ben, cleo, chatId } = await group();
  const chatIds = [chatId, ana.chatWith(ben), ana.chatWith(cleo)];
  const sent = await Promise.all(chatIds.flatMap((id) => range(60).map(() => ana.send(id, 'tie'))));

  const found = [];
  for (let hasMore = true; hasMore;) {
    const page = await search(ana, { q: 'tie', before: found.at(-1)?.serverAt ?? '' });
    expect(page.messages.length).toBeLessThan(53);
    found.push(...page.messages);
    hasMore = page.hasMore;
  }
  expect(found.map(({ id }) => id).sort()).toEqual(sent.map(({ id }) => id).sort());
});
