import type { Message } from '@linnet/protocol';
import { partition } from 'es-toolkit';
import { nameList, shortName, type Cast } from './names';

export function systemMessageText(
  { senderId, event, text }: Pick<Message, 'senderId' | 'event' | 'text'>,
  cast: Cast,
): string {
  if (!event) return text;
  const actor = shortName(senderId, cast);
  const [me, others] = partition(event.uids, (uid) => uid === cast.myUid);
  const people = nameList([...me.map(() => 'you'), ...others.map((uid) => shortName(uid, cast))]);

  switch (event.type) {
    case 'created':
      return `${actor} created the group “${event.title}”`;
    case 'added':
      return `${actor} added ${people}`;
    case 'removed':
      return `${actor} removed ${people}`;
    case 'left':
      return `${actor} left`;
    case 'renamed':
      return `${actor} renamed the group to “${event.title}”`;
    case 'photo_changed':
      return `${actor} changed the group photo`;
    case 'promoted':
      return `${actor} made ${people} an admin`;
    case 'succeeded':
      return me.length > 0 ? 'You are now an admin' : `${people} is now an admin`;
  }
}
