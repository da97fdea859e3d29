import type { Message, SearchReply } from '@linnet/protocol';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useAccount } from './useAccount';

/** The messages that match, newest first, in one chat or in all. */
export function useMessageSearch(q: string, chatId?: string): UseInfiniteQueryResult<Message[]> {
  const { api, cache } = useAccount();

  return useInfiniteQuery({
    queryKey: ['messageSearch', q, chatId],
    async queryFn({ pageParam: before }): Promise<SearchReply> {
      const page = await api.searchMessages({ q, chatId, before });
      cache.meetUsers(page.users);
      return page;
    },
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => (page.hasMore ? page.messages.at(-1)?.serverAt : undefined),
    select: ({ pages }) => pages.flatMap(({ messages }) => messages),
    placeholderData: keepPreviousData,
    // A message may be edited or unsent meanwhile: ask again on coming back, and keep nothing.
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
