import { expect, test } from 'vitest';
import { clockTime, dayLabel, listTime, presenceText } from './time';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const justAfterMidnight = new Date(2026, 0, 20, 0, 5).getTime();
const now = justAfterMidnight;

test('a day ends at midnight, not after 24 hours', () => {
  expect(listTime(now - 4 * MINUTE, now)).toBe(clockTime(now - 4 * MINUTE));
  expect(listTime(now - 6 * MINUTE, now)).toBe('Yesterday');
});

test.each<[number, Intl.DateTimeFormatOptions]>([
  [6, { weekday: 'long' }],
  [7, { month: 'short', day: 'numeric' }],
  [30, { year: 'numeric', month: 'short', day: 'numeric' }],
])('%i days ago is told by %j', (days, parts) => {
  const at = now - days * DAY;
  expect(dayLabel(at, now)).toBe(new Date(at).toLocaleDateString(undefined, parts));
});

test('a slow clock puts nothing in the future', () => {
  expect(dayLabel(now + 2 * DAY, now)).toBe('Today');
  expect(presenceText({ lastOnlineAt: now + DAY }, now)).toBe('last seen just now');
});

test.each([
  [0.9 * MINUTE, 'last seen just now'],
  [1.9 * MINUTE, 'last seen 1 minute ago'],
  [150 * MINUTE, 'last seen 2 hours ago'],
  [3 * DAY, 'last seen 3 days ago'],
])('%i ms away reads "%s"', (away, text) => {
  expect(presenceText({ online: false, lastOnlineAt: now - away }, now)).toBe(text);
});

test('presence is "online" while connected, and nothing where it is not known', () => {
  expect(presenceText({ online: true, lastOnlineAt: 1 }, now)).toBe('online');
  expect(presenceText({}, now)).toBeNull();
});
