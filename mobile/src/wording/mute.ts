import { FOREVER } from '@linnet/protocol';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { clockTime, dayOfYear } from './time';

/** Null for a chat that is not muted, or no longer. */
export function muteText(mutedUntil: number | null, now: number): string | null {
  if (mutedUntil === null || mutedUntil <= now) return null;
  if (mutedUntil === FOREVER) return 'Muted until you unmute it';
  const time = clockTime(mutedUntil);
  const daysAhead = differenceInCalendarDays(mutedUntil, now);
  if (daysAhead === 0) return `Muted until ${time}`;
  return `Muted until ${daysAhead === 1 ? 'tomorrow' : dayOfYear(mutedUntil)}, ${time}`;
}
