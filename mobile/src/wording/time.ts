import type { User } from '@linnet/protocol';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_IN_WEEK = 7;

/** The device's region decides the order of a date's parts, and between 12 and 24 hours. */
function formatter(parts: Intl.DateTimeFormatOptions): (at: number) => string {
  const format = new Intl.DateTimeFormat(undefined, parts);
  return (at) => format.format(at);
}

export const clockTime = formatter({ hour: 'numeric', minute: '2-digit' });
const shortWeekday = formatter({ weekday: 'short' });
const longWeekday = formatter({ weekday: 'long' });
export const dayOfYear = formatter({ month: 'short', day: 'numeric' });
const fullDate = formatter({ year: 'numeric', month: 'short', day: 'numeric' });

/** A time ahead of `now` comes from a device whose clock is slow, and counts as today. */
export function dayLabel(at: number, now: number, weekday = longWeekday): string {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo <= 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo < DAYS_IN_WEEK) return weekday(at);
  return isSameYear(at, now) ? dayOfYear(at) : fullDate(at);
}

export function listTime(at: number, now: number): string {
  return differenceInCalendarDays(now, at) <= 0 ? clockTime(at) : dayLabel(at, now, shortWeekday);
}

export function dayAndTime(at: number, now: number): string {
  return `${dayLabel(at, now)}, ${clockTime(at)}`;
}

/** Null where this person's presence is not known. */
export function presenceText(
  user: Pick<User, 'online' | 'lastOnlineAt'> | undefined,
  now: number,
): string | null {
  if (user?.online) return 'online';
  if (!user?.lastOnlineAt) return null;
  if (differenceInMinutes(now, user.lastOnlineAt) < 1) return 'last seen just now';
  return `last seen ${formatDistanceStrict(user.lastOnlineAt, now, { roundingMethod: 'floor' })} ago`;
}
