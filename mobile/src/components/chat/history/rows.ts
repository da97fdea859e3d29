import { replaceEqualDeep } from '@tanstack/query-core';
import { isSameDay } from 'date-fns/isSameDay';
import { timeOf, type ShownMessage } from '../shownMessage';

/** A longer pause than this starts a new run. */
const RUN_GAP = 5 * 60_000;

/**
 * Headings are rows of their own, and a run's gap lies below it. So no row's height depends on what
 * comes before it, and an older page cannot shift what is being read.
 */
export interface Row {
  kind: 'day' | 'unread' | 'sender' | 'system' | 'bubble';
  /** For a heading, the message under it. */
  message: ShownMessage;
  startsRun: boolean;
  endsRun: boolean;
}

export const keyOf = ({ kind, message }: Row): string => `${kind}/${message.id}`;

interface Layout {
  myUid: string;
  inGroup: boolean;
  hasOlder: boolean;
  unreadAfter: number | null;
}

/** The list renders a cell again unless its row is the very same object as before. */
const lastBuilt = new WeakMap<ShownMessage, Row[]>();

export function buildRows(
  messages: readonly ShownMessage[],
  { myUid, inGroup, hasOlder, unreadAfter }: Layout,
): Row[] {
  const firstUnread = messages.find(
    ({ senderId, serverAt = 0 }) => senderId !== myUid && serverAt > (unreadAfter ?? Infinity),
  );

  return messages.flatMap((message, index) => {
    const previous = messages[index - 1];
    const next = messages[index + 1];
    const startsUnread = message === firstUnread;
    const startsRun = startsUnread || !previous || !continuesRun(previous, message);
    const endsRun = next !== undefined && !continuesRun(message, next);

    const kinds: Row['kind'][] = [];
    // Whether the oldest loaded message needs headings shows only with the page before it.
    if (previous || !hasOlder) {
      if (!previous || startsDay(previous, message)) kinds.push('day');
      if (startsUnread) kinds.push('unread');
      if (inGroup && startsRun && !message.event && message.senderId !== myUid) {
        kinds.push('sender');
      }
    }
    kinds.push(message.event ? 'system' : 'bubble');
    const rows = replaceEqualDeep(
      lastBuilt.get(message),
      kinds.map((kind) => ({ kind, message, startsRun, endsRun })),
    );
    lastBuilt.set(message, rows);
    return rows;
  });
}

/** A waiting message sits last even if it was written days ago, and must not repeat that day. */
function startsDay(previous: ShownMessage, message: ShownMessage): boolean {
  return timeOf(message) > timeOf(previous) && !isSameDay(timeOf(previous), timeOf(message));
}

function continuesRun(previous: ShownMessage, message: ShownMessage): boolean {
  return (
    previous.senderId === message.senderId &&
    previous.kind === message.kind &&
    timeOf(message) - timeOf(previous) < RUN_GAP &&
    !startsDay(previous, message)
  );
}
