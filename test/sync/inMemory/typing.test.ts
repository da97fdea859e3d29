import { expect, test } from 'vitest';
import { anaAndBen, pass } from './scene';

test('typing is sent on the first key, then every 3 s, and a send stops it', async () => {
  const { server, phone, chatId } = await anaAndBen();
  for (let key = 0; key < 35; key += 1) {
    phone.account.typing.keyPressed(chatId);
    await pass(100);
  }
  phone.send(chatId, 'hi');
  phone.account.typing.stop(chatId);
  expect(server.payloadsOf('typing')).toEqual([{ chatId }, { chatId }, { chatId, stop: true }]);
});

async function benTyping() {
  const { server, phone, ben, chatId, benSays } = await anaAndBen();
  const hear = (expiresAt) => server.socket.push('typing', { chatId, uid: ben.uid, expiresAt });
  const isShown = () => phone.account.typists.getState()[chatId].includes(ben.uid);
  return { hear, isShown, benSays };
}

test.each([-3_600_000, 3_600_000])(
  '"typing…" goes within 5 s when the typist\'s app dies, with a clock %i ms off',
  async (offset) => {
    const { hear, isShown } = await benTyping();
    hear(Date.now() + offset);
    await pass(3000);
    hear(Date.now() + offset);
    await pass(4000);
    expect(isShown()).toBe(true);
    await pass(1000);
    expect(isShown()).toBe(false);
  },
);

test('"typing…" goes at once on a stop, and on that person\'s message', async () => {
  const { hear, isShown, benSays } = await benTyping();
  hear(Date.now() + 5000);
  hear(0);
  expect(isShown()).toBe(false);
  hear(Date.now() + 5000);
  benSays('hi');
  expect(isShown()).toBe(false);
});
