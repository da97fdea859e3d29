import { expect, it } from 'vitest';
import { buildRows } from './rows';

const at = (day, hour, minute = 0) => new Date(2026, 5, day, hour, minute).getTime();
const said = (senderId, text, serverAt) => ({ id: text, senderId, text, serverAt, kind: 'text' });

function outline(messages, layout = {}) {
  const defaults = { myUid: 'me', inGroup: false, hasOlder: false, unreadAfter: null };
  return buildRows(messages, { ...defaults, ...layout }).map(({ kind, message }) =>
    kind === 'bubble' ? message.text : `[${kind}]`,
  );
}

it('heads each calendar day, even two minutes after the last', () => {
  const messages = [
    said('ana', 'a', at(1, 9)),
    said('ana', 'b', at(1, 23, 59)),
    said('ana', 'c', at(2, 0, 1)),
  ];
  expect(outline(messages)).toEqual(['[day]', 'a', 'b', '[day]', 'c']);
});

it('does not go back a day for a message that has waited since yesterday', () => {
  const waiting = { ...said('me', 'b'), clientAt: at(1, 9), waiting: {} };
  expect(outline([said('ana', 'a', at(2, 9)), waiting])).toEqual(['[day]', 'a', 'b']);
});

it("names the sender once for each of other people's runs in a group", () => {
  const messages = [
    said('ana', 'a', at(1, 9)),
    said('ana', 'b', at(1, 9, 1)),
    said('ana', 'c', at(1, 10)),
    said('me', 'd', at(1, 10, 1)),
  ];
  expect(outline(messages, { inGroup: true }).join(' ')).toBe('[day] [sender] a b [sender] c d');
});

it('puts one divider above the first unread message', () => {
  const messages = ['a', 'b', 'c'].map((text, minute) => said('ana', text, at(1, 9, minute)));
  expect(outline(messages, { unreadAfter: at(1, 9) }).join(' ')).toBe('[day] a [unread] b c');
});

it('does not count your own messages as unread', () => {
  const messages = [said('me', 'a', at(1, 9)), said('ana', 'b', at(1, 10))];
  expect(outline(messages, { unreadAfter: 0 }).join(' ')).toBe('[day] a [unread] b');
});

it('only adds rows at the top when an older page arrives', () => {
  const messages = ['a', 'b', 'c'].map((text, minute) => said('ana', text, at(1, 9, minute)));
  const before = outline(messages.slice(1), { inGroup: true, hasOlder: true });
  const after = outline(messages, { inGroup: true });
  expect(after.slice(-before.length)).toEqual(before);
});
