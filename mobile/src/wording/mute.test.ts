import { FOREVER } from '@linnet/protocol';
import { add } from 'date-fns/add';
import { expect, test } from 'vitest';
import { muteText } from './mute';
import { clockTime, dayOfYear } from './time';

const evening = new Date(2027, 0, 7, 20).getTime();

test('a chat is not muted without a mute, nor once it has run out', () => {
  expect(muteText(null, evening)).toBeNull();
  expect(muteText(evening, evening)).toBeNull();
});

test('a mute names its day only when it outlasts today', () => {
  const [hour, night, week] = [{ hours: 1 }, { hours: 8 }, { weeks: 1 }].map((duration) =>
    add(evening, duration).getTime(),
  );
  expect(muteText(hour, evening)).toBe(`Muted until ${clockTime(hour)}`);
  expect(muteText(night, evening)).toBe(`Muted until tomorrow, ${clockTime(night)}`);
  expect(muteText(week, evening)).toBe(`Muted until ${dayOfYear(week)}, ${clockTime(week)}`);
});

test('a mute for always names no time', () => {
  expect(muteText(FOREVER, evening)).toBe('Muted until you unmute it');
});
