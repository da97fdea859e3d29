import type { Chat } from '@linnet/protocol';
import { nameList, shortName, type Cast } from './names';

export function typingText(
  uids: readonly string[],
  chatType: Chat['type'],
  cast: Cast,
): string | null {
  if (uids.length === 0) return null;
  if (chatType === 'direct') return 'typing…';
  const names = nameList(uids.map((uid) => shortName(uid, cast)));
  return `${names} ${uids.length === 1 ? 'is' : 'are'} typing…`;
}
