import type { Message } from '@linnet/protocol';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChatRow } from '@/components/lists/ChatRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMatchingChats } from '@/hooks/useMatchingChats';
import { useMessageSearch } from '@/hooks/useMessageSearch';
import { FoundMessage } from './FoundMessage';

/** More would push the messages out of sight; another letter narrows them down. */
const MOST_CHATS = 6;

interface Props {
  query: string;
  chatId?: string;
}

export const SearchResults = memo(function SearchResults({ query, chatId }: Props): ReactElement {
  const withinChat = chatId !== undefined;
  const chatIds = useMatchingChats(withinChat ? '' : query).slice(0, MOST_CHATS);
  const search = useMessageSearch(query, chatId);
  const messages = search.data ?? [];
  const progress = progressOf(search);

  if (chatIds.length + messages.length === 0) {
    return (
      progress ?? (
        <EmptyState
          icon="search-off"
          title="Nothing found"
          hint="Try fewer words, or just the start of one."
        />
      )
    );
  }
  return (
    <FlashList
      // A new search starts at the top.
      key={query}
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <FoundMessage message={item} query={query} withinChat={withinChat} />
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => search.hasNextPage && void search.fetchNextPage()}
      ListHeaderComponent={
        <View>
          {chatIds.length > 0 && <SectionTitle>Chats</SectionTitle>}
          {chatIds.map((id) => (
            <ChatRow key={id} chatId={id} />
          ))}
          {!withinChat && messages.length > 0 && <SectionTitle>Messages</SectionTitle>}
        </View>
      }
      ListFooterComponent={progress}
    />
  );
});

/** What stands for the messages that have not come yet, if there are any. */
function progressOf(search: UseInfiniteQueryResult<Message[]>): ReactElement | null {
  if (search.isError && !search.isFetching) {
    const retry = search.isFetchNextPageError ? search.fetchNextPage : search.refetch;
    return <ErrorState error={search.error} onRetry={retry} />;
  }
  return search.isPending || search.isPlaceholderData || search.hasNextPage ? (
    <LoadingState />
  ) : null;
}
