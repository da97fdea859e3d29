import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { identity } from 'es-toolkit';
import { useRef, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useChatList } from '@/hooks/useChatList';
import { useOffline } from '@/hooks/useOffline';
import { ChatRow } from './ChatRow';

/** As on phones. In a browser FlashList would draw twice as far, each time the list appears. */
const DRAW_AHEAD = 250;

const renderChat: ListRenderItem<string> = ({ item }) => <ChatRow chatId={item} />;

export function ChatList({ onFindPeople }: { onFindPeople: () => void }): ReactElement {
  const { chatIds, status } = useChatList();
  const list = useRef<FlashListRef<string>>(null);
  useScrollToTop(list);

  if (status === 'loading') return <FirstLoad />;
  if (chatIds.length === 0) {
    return (
      <EmptyState
        icon="forum"
        title={'No conversations yet.\nFind someone by username.'}
        action={{ label: 'Find People', onPress: onFindPeople }}
      />
    );
  }
  return (
    <FlashList
      ref={list}
      data={chatIds}
      drawDistance={DRAW_AHEAD}
      keyExtractor={identity}
      renderItem={renderChat}
      // Otherwise a chat that moves to the top would land just out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function FirstLoad(): ReactElement {
  return useOffline() ? (
    <EmptyState icon="cloud-off" title="Your chats will show once you're connected" />
  ) : (
    <LoadingState />
  );
}
