import { quoteOf } from '@linnet/protocol';
import { aMessage } from '@linnet/test/fakes/samples';
import { expect, test } from 'vitest';
import { applyMessage } from './history';

const holding = (...messages) => ({
  changedAt: messages.at(-1).serverAt,
  latest: { messages, hasOlder: true, hasNewer: false },
});
const [first, second, third] = [10, 20, 30].map((serverAt) => aMessage({ serverAt }));

test('messages take their place by serverAt, whatever order they come in', () => {
  const history = [third, second, third].reduce(applyMessage, holding(first));
  expect(history.latest.messages).toEqual([first, second, third]);
  expect(history.changedAt).toBe(10);
});

test('of two copies the later change wins', () => {
  const edited = { ...second, text: 'edited', changedAt: 40 };
  const history = [edited, second].reduce(applyMessage, holding(first));
  expect(history.latest.messages).toEqual([first, edited]);
});

test('a change to a message older than those held rewrites its quotes, and is not inserted', () => {
  const reply = { ...third, replyToId: first.id, replyTo: quoteOf(first) };
  const history = applyMessage(holding(reply), { ...first, text: '', unsent: true, changedAt: 40 });
  expect(history.latest.messages).toMatchObject([{ replyTo: { text: '', unsent: true } }]);
});
