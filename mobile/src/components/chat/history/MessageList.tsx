import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { Conversation } from '@/hooks/useConversation';
import { HistoryRow } from './HistoryRow';
import { JumpToLatest } from './JumpToLatest';
import { MoreMessages } from './MoreMessages';
import type { Row } from './rows';
import { TypingDots } from './TypingDots';
import { useLanding, type Place } from './useLanding';

/** In screens: how early the next page loads, and how near its end the list follows new messages. */
const LOAD_AHEAD = 1.5;
const FOLLOW_WITHIN = 0.1;

const keyOf = ({ kind, message }: Row): string => `${kind}/${message.id}`;
const kindOf = ({ kind }: Row): string => kind;

interface Props {
  conversation: Conversation;
  rows: Row[];
  at: number | undefined;
}

export function MessageList({ conversation, rows, at }: Props): ReactElement {
  const { hasOlder, hasNewer, loadOlder, loadNewer, loading, error, retry } = conversation;
  const { place, jumps, scrolledUp, onScroll } = useLanding(conversation, at ?? 'unread');

  const renderRow = useCallback(
    ({ item }: { item: Row }) => <HistoryRow {...item} sought={item.message.serverAt === place} />,
    [place],
  );

  return (
    <View className="flex-1 border-t border-line">
      <FlashList
        key={jumps}
        role="region"
        aria-label="Messages"
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        initialScrollIndex={indexOf(place, rows)}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : FOLLOW_WITHIN,
          // Halfway through an animation the list is not at its end, and would stop following.
          animateAutoScrollToBottom: false,
        }}
        onScroll={onScroll}
        // An end is reported only once, so not while a load would make it go unheard.
        onStartReached={loading ? undefined : loadOlder}
        onStartReachedThreshold={LOAD_AHEAD}
        onEndReached={loading ? undefined : loadNewer}
        onEndReachedThreshold={LOAD_AHEAD}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' } as const)}
        ListHeaderComponent={<MoreMessages any={hasOlder} error={error} onRetry={retry} />}
        ListFooterComponent={
          hasNewer ? <MoreMessages any error={error} onRetry={retry} /> : TypingDots
        }
      />
      {scrolledUp && <JumpToLatest />}
    </View>
  );
}

/** Undefined leaves the list to start from its end. */
function indexOf(place: Place, rows: Row[]): number | undefined {
  const index = rows.findIndex(({ kind, message }) => kind === place || message.serverAt === place);
  return index < 0 ? undefined : index;
}
