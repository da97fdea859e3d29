import { DELETED_USER_NAME, directPeerId, type Chat, type User } from '@linnet/protocol';
import { count } from './count';

/** Who is reading, and the people that the text may mention. */
export interface Cast {
  myUid: string;
  users: Record<string, User | undefined>;
}

const NAMES_IN_A_LIST = 3;

export function personName(user: Pick<User, 'displayName' | 'deleted'> | undefined): string {
  if (!user) return 'Someone';
  return user.deleted ? DELETED_USER_NAME : user.displayName;
}

/** "You", or a first name. */
export function shortName(uid: string, { myUid, users }: Cast): string {
  if (uid === myUid) return 'You';
  const user = users[uid];
  return user?.deleted === false ? user.displayName.replace(/\s.*/s, '') : personName(user);
}

/** "Ana, Ben and Cy", or "Ana, Ben and 4 others". */
export function nameList(names: readonly string[]): string {
  if (names.length <= 1) return names.join('');
  const named = names.slice(0, Math.min(names.length, NAMES_IN_A_LIST) - 1);
  const rest = names.slice(named.length);
  return `${named.join(', ')} and ${rest.length === 1 ? rest[0] : count(rest.length, 'other')}`;
}

export function chatTitle(chat: Pick<Chat, 'id' | 'title'>, { myUid, users }: Cast): string {
  return chat.title ?? personName(users[directPeerId(chat.id, myUid) ?? '']);
}

/** The first letters of a name's first and last words. A name with no letters gives its first sign. */
export function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]\p{M}*/u.exec(word) ?? []);
  const [first = Array.from(name)[0] ?? '', ...others] = letters;
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
