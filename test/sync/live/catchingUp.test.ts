import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { numbered, phoneOf, sendAll, withRealServer } from './scene';

const anaAndBen = withRealServer();

test.each([130, 260])(
  'after missing %i messages Ben scrolls through all, with no hole',
  async (missed) => {
    const { ana, phone, chatId } = await anaAndBen();
    await sendAll(ana, chatId, numbered(1, 30));
    await expect.poll(() => phone.texts(chatId)).toHaveLength(30);
    phone.services.hasNetwork.set(false);
    await sendAll(ana, chatId, numbered(31, 30 + missed));

    phone.services.hasNetwork.set(true);
    await phone.open(chatId);
    await expect.poll(() => phone.texts(chatId).at(-1)).toBe(`${30 + missed}`);
    for (let page = 0; page < 5; page += 1) await phone.account.pages.loadOlder(chatId);
    expect(phone.texts(chatId)).toEqual(numbered(1, 30 + missed));
  },
);

test('what was sent, edited and unsent while the link was down appears in the open Conversation', async () => {
  const { ana, phone, chatId } = await anaAndBen();
  await phone.open(chatId);
  const [typo, regret] = await sendAll(ana, chatId, ['helo', 'a regret']);
  await ana.send(chatId, 'as I said', { replyToId: regret.id });
  await expect.poll(() => phone.texts(chatId)).toHaveLength(3);

  phone.wire.isDeaf = true;
  await ana.call(`PATCH ${typo.path}`, { text: 'hello' });
  await ana.call(`PUT ${typo.path}/reaction`, { emoji: '👋' });
  await ana.call(`DELETE ${regret.path}`);
  await ana.send(chatId, 'missed');
  phone.wire.cut();
  await expect.poll(() => phone.texts(chatId)).toEqual(['hello', '', 'as I said', 'missed']);
  expect(phone.messages(chatId)[0].reactions).toEqual({ [ana.uid]: '👋' });
  expect(JSON.stringify(phone.messages(chatId))).not.toContain('a regret');
});

test('a new device gets the history a page at a time', async () => {
  const { ana, ben, chatId } = await anaAndBen();
  await sendAll(ana, chatId, numbered(1, 60));
  const tablet = await phoneOf(ben);
  await tablet.open(chatId);
  expect(tablet.texts(chatId)).toEqual(numbered(11, 60));
  await tablet.account.pages.loadOlder(chatId);
  expect(tablet.texts(chatId)).toEqual(numbered(1, 60));
});

test('a jump to an old message shows a window that stays live and scrolls on to the newest', async () => {
  const { ana, ben, chatId } = await anaAndBen();
  const sent = await sendAll(ana, chatId, numbered(1, 140));
  const tablet = await phoneOf(ben);
  const leave = await tablet.open(chatId, sent[39].serverAt);
  expect(tablet.texts(chatId)).toEqual(numbered(16, 65));

  await ana.send(chatId, '141');
  await ana.call(`PUT ${sent[15].path}/reaction`, { emoji: '👍' });
  await expect.poll(() => tablet.messages(chatId)[0].reactions).toBeDefined();
  expect(tablet.texts(chatId)).toEqual(numbered(16, 65));

  await tablet.account.pages.loadNewer(chatId);
  await tablet.account.pages.loadNewer(chatId);
  await ana.send(chatId, '142');
  await expect.poll(() => tablet.texts(chatId)).toEqual(numbered(16, 142));
  leave();
  await expect.poll(() => tablet.texts(chatId)).toEqual(numbered(93, 142));
});

/** A TCP relay that can fall silent without closing. What fell silent stays so. */
async function relayTo(url: string) {
  const sockets: Socket[] = [];
  let isSilent = false;
  const relay = createServer((near) => {
    const far = connect(Number(new URL(url).port), '127.0.0.1');
    sockets.push(near, far);
    for (const socket of [near, far]) socket.on('error', () => {});
    if (!isSilent) near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    sockets.forEach((socket) => socket.destroy());
    relay.close();
  });
  return {
    serverUrl: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    setSilent(silent: boolean) {
      isSilent = silent;
      sockets.forEach((socket) => socket.unpipe());
    },
  };
}

test('a link that dies silently shows the banner within 15 s, and comes back by itself', async () => {
  const { ana, ben, chatId, url } = await anaAndBen();
  const { serverUrl, setSilent } = await relayTo(url);
  const phone = await phoneOf({ me: ben.me, serverUrl });
  await phone.open(chatId);
  setSilent(true);
  await ana.send(chatId, 'anyone there?');
  await expect.poll(() => phone.showsOffline(), { timeout: 15_000 }).toBe(true);

  setSilent(false);
  await expect.poll(() => phone.texts(chatId), { timeout: 30_000 }).toEqual(['anyone there?']);
  expect(phone.showsOffline()).toBe(false);
});
