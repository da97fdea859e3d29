import { directPeerId } from '@linnet/protocol';
import { useMemo } from 'react';
import { matches } from '@/wording/highlight';
import { useAccount } from './useAccount';
import { useChatList } from './useChatList';

/** The ids of the chats whose title, or whose other person's name or username, matches. */
export function useMatchingChats(query: string): string[] {
  const { uid, cache } = useAccount();
  const { chatIds } = useChatList();

  return useMemo(
    () =>
      chatIds.filter((chatId) => {
        const peer = cache.user(directPeerId(chatId, uid) ?? '');
        const names = [cache.chat(chatId)?.title, peer?.displayName, peer?.username];
        return matches(names.join(' '), query);
      }),
    [chatIds, cache, uid, query],
  );
}
