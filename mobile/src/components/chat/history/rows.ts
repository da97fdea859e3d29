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

/** All that a message's rows depend on, besides the message itself. */
interface Setting {
  previous: ShownMessage | undefined;
  next: ShownMessage | undefined;
  /** Whether the oldest loaded message needs headings shows only with the page before it. */
  canBeHeaded: boolean;
  startsUnread: boolean;
  showsSender: boolean;
}

/** With thousands of messages loaded, a new one must not make them all be worked out again. */
const built = new WeakMap<ShownMessage, { setting: Setting; rows: Row[] }>();

export function buildRows(
  messages: readonly ShownMessage[],
  { myUid, inGroup, hasOlder, unreadAfter }: Layout,
): Row[] {
  const firstUnread = messages.find(
    ({ senderId, serverAt = 0 }) => senderId !== myUid && serverAt > (unreadAfter ?? Infinity),
  );

  return messages.flatMap((message, index) => {
    const setting: Setting = {
      previous: messages[index - 1],
      next: messages[index + 1],
      canBeHeaded: index > 0 || !hasOlder,
      startsUnread: message === firstUnread,
      showsSender: inGroup && !message.event && message.senderId !== myUid,
    };
    const known = built.get(message);
    if (known && isSameSetting(known.setting, setting)) return known.rows;
    const rows = rowsOf(message, setting);
    built.set(message, { setting, rows });
    return rows;
  });
}

function isSameSetting(one: Setting, other: Setting): boolean {
  return (
    one.previous === other.previous &&
    one.next === other.next &&
    one.canBeHeaded === other.canBeHeaded &&
    one.startsUnread === other.startsUnread &&
    one.showsSender === other.showsSender
  );
}

function rowsOf(message: ShownMessage, setting: Setting): Row[] {
  const { previous, next, canBeHeaded, startsUnread, showsSender } = setting;
  const startsRun = startsUnread || !previous || !continuesRun(previous, message);
  const endsRun = next !== undefined && !continuesRun(message, next);

  const kinds: Row['kind'][] = [];
  if (canBeHeaded) {
    if (!previous || startsDay(previous, message)) kinds.push('day');
    if (startsUnread) kinds.push('unread');
    if (showsSender && startsRun) kinds.push('sender');
  }
  kinds.push(message.event ? 'system' : 'bubble');
  return kinds.map((kind) => ({ kind, message, startsRun, endsRun }));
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
