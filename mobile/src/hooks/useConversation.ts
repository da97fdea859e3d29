import type { Message } from '@linnet/protocol';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useMemo } from 'react';
import { unreadAfter } from '@/sync/chatRow';
import { shownSpan } from '@/sync/history';
import type { OutboxItem } from '@/sync/outboxItem';
import { useAccount } from './useAccount';
import { useCached } from './useCached';
import { useOffline } from './useOffline';
import { useOutboxItems } from './useOutboxItems';

export interface Conversation {
  /** Oldest first. */
  messages: Message[];
  /** These go below `messages`. */
  pending: OutboxItem[];
  status: 'loading' | 'ready' | 'error';
  /** Why the last load failed, or null. */
  error: unknown;
  hasOlder: boolean;
  hasNewer: boolean;
  loading: boolean;
  /** Messages after this `serverAt` were unread when the Conversation opened. */
  unreadAfter: number | null;
  loadOlder: () => void;
  loadNewer: () => void;
  /** Resolves once that message is among `messages`. */
  jumpTo: (serverAt: number) => Promise<void>;
  retry: () => void;
}

const NONE: never[] = [];

/** A chat's messages, opened at the `serverAt` given, or else at the first unread one. */
export function useConversation(chatId: string, at?: number): Conversation {
  const { uid, cache, link, pages } = useAccount();
  const offline = useOffline();
  const outboxItems = useOutboxItems(chatId);
  const span = useCached(() => {
    const history = cache.history(chatId);
    return history && shownSpan(history);
  });

  // Fixed at the first sight of the chat's row, since reading it moves the mark.
  const hasRow = useCached(() => cache.chat(chatId) !== undefined);
  const dividerAt = useMemo(() => {
    const chat = hasRow ? cache.chat(chatId) : undefined;
    return chat?.unreadCount ? unreadAfter(chat, uid) : null;
  }, [cache, chatId, uid, hasRow]);
  const openAt = at ?? dividerAt ?? undefined;

  useEffect(() => pages.hold(chatId), [pages, chatId]);
  const opening = useQuery({
    queryKey: ['conversation', useId(), chatId, openAt],
    queryFn: () => pages.open(chatId, openAt).then(() => true),
    initialData: () => pages.isReady(chatId, openAt) || undefined,
    enabled: ({ state }) => !state.data,
    gcTime: 0,
  });
  const paging = useMutation({
    mutationFn: (direction: 'loadOlder' | 'loadNewer') => pages[direction](chatId),
  });

  const { mutate: loadPage } = paging;
  const failedPage = paging.isError ? paging.variables : undefined;
  useEffect(
    () => failedPage && link.on('up', () => loadPage(failedPage)),
    [link, failedPage, loadPage],
  );

  const { hasOlder = false, hasNewer = false } = span ?? {};
  const loading = opening.isFetching || paging.isPending;
  const isFirstTry = !opening.data && !opening.isFetched && !offline;
  const withoutMessages = opening.isError ? 'error' : 'loading';

  return {
    messages: span?.messages ?? NONE,
    pending: hasNewer ? NONE : outboxItems,
    status: span && !isFirstTry ? 'ready' : withoutMessages,
    error: opening.error ?? paging.error,
    hasOlder,
    hasNewer,
    loading,
    unreadAfter: dividerAt,
    loadOlder: useCallback(() => {
      if (hasOlder && !loading) loadPage('loadOlder');
    }, [hasOlder, loading, loadPage]),
    loadNewer: useCallback(() => {
      if (hasNewer && !loading) loadPage('loadNewer');
    }, [hasNewer, loading, loadPage]),
    jumpTo: useCallback((serverAt) => pages.jumpTo(chatId, serverAt), [pages, chatId]),
    retry() {
      if (opening.isError) void opening.refetch();
      if (failedPage) loadPage(failedPage);
    },
  };
}
