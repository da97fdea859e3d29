import { directPeerId, type Chat } from '@linnet/protocol';
import { useMemo } from 'react';
import { matches } from '@/wording/highlight';
import { useAccount } from './useAccount';
import { useCached } from './useCached';

/** The ids of the chats whose title, or whose other person's name or username, matches. */
export function useMatchingChats(query: string): string[] {
  const { uid, cache } = useAccount();
  const chats = useCached(cache.chats);

  return useMemo(() => {
    function isMatch({ id, title }: Chat): boolean {
      const peer = cache.user(directPeerId(id, uid) ?? '');
      return matches([title, peer?.displayName, peer?.username].join(' '), query);
    }
    return (chats ?? []).filter(isMatch).map(({ id }) => id);
  }, [chats, cache, uid, query]);
}
