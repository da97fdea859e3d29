import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { buildRows, keyOf } from './rows';
import { cutBefore, cutIntoStretches, openingCuts, wereReplaced } from './stretches';

const SCREEN = { width: 390, height: 844 };
const HOUR = 3_600_000;

const note = (number, gap = 1) => ({ id: `${number}`, text: 'note', serverAt: (number + 1) * gap });
const rowsOf = (messages, hasOlder = false) =>
  buildRows(messages, { myUid: 'me', inGroup: false, hasOlder, unreadAfter: null });
const cutsAtEnd = (rows) => openingCuts(rows, undefined, SCREEN);
const keys = (rows, cuts) => cutIntoStretches(rows, cuts).map((stretch) => stretch.map(keyOf));

it('opens on as many rows as fill the screen', () => {
  const lastStretch = (text) => {
    const rows = rowsOf(range(50).map((number) => ({ ...note(number), text })));
    return keys(rows, cutsAtEnd(rows)).at(-1);
  };
  expect(lastStretch('short')).toHaveLength(15);
  expect(lastStretch('long '.repeat(100))).toHaveLength(3);
});

it('adds an older page a stretch at a time, and changes none that is shown', () => {
  // A day apart, so the oldest message shown gains a heading with the page before it.
  const messages = range(100).map((number) => note(number, 25 * HOUR));
  const [newestPage, whole] = [rowsOf(messages.slice(50), true), rowsOf(messages)];
  let cuts = cutsAtEnd(newestPage);
  expect(keys(whole, cuts)).toEqual(keys(newestPage, cuts));

  for (let cut; (cut = cutBefore(whole, cuts[0])) !== undefined; cuts = [cut, ...cuts]) {
    expect(keys(whole, [cut, ...cuts]).slice(1)).toEqual(keys(whole, cuts));
  }
  expect(keys(whole, cuts).flat()).toEqual(whole.map(keyOf));
});

it.each([0, 30])('shows a long outbox after %i messages, before and after it is sent', (count) => {
  const sent = range(count + 100).map((number) => note(number));
  const waiting = sent.map(({ serverAt, ...message }, number) =>
    number < count ? { ...message, serverAt } : { ...message, clientAt: serverAt },
  );
  const cuts = cutsAtEnd(rowsOf(waiting));
  for (const rows of [rowsOf(waiting), rowsOf(sent)]) {
    expect(keys(rows, cuts).flat().slice(-100)).toEqual(rows.slice(-100).map(keyOf));
    expect(Math.max(...keys(rows, cuts).map(({ length }) => length))).toBe(25);
  }
});

it('cuts afresh, and only once, when the rows are from another part of the chat', () => {
  const page = (from) =>
    rowsOf(
      range(from, from + 50).map((number) => note(number)),
      true,
    );
  const [cut] = cutsAtEnd(page(300));
  expect([0, 300, 600].map((from) => wereReplaced(page(from), cut, true))).toEqual([
    true,
    false,
    true,
  ]);

  const onlyWaiting = rowsOf([{ id: 'new', text: 'note', clientAt: 1 }], true);
  for (const rows of [page(0), page(600), onlyWaiting]) {
    expect(wereReplaced(rows, cutsAtEnd(rows)[0], true)).toBe(false);
  }
});
