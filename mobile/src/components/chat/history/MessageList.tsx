import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import { Platform, View } from 'react-native';
import { DRAW_AHEAD } from '@/components/lists/drawAhead';
import { useAccount } from '@/hooks/useAccount';
import type { Conversation } from '@/hooks/useConversation';
import { useControls } from '../controls';
import { HistoryEdge } from './HistoryEdge';
import { HistoryRow } from './HistoryRow';
import { JumpToLatest } from './JumpToLatest';
import { keyOf, type Row } from './rows';
import { TypingDots } from './TypingDots';
import { useFollowing } from './useFollowing';
import type { Destination, Place } from './useLanding';
import { useReadingPlace } from './useReadingPlace';

/** How many screens from an end the next page starts to load. */
const LOAD_AHEAD = 1.5;
const FROM_BOTTOM = { startRenderingFromBottom: true };

interface Props {
  conversation: Conversation;
  rows: Row[];
  place: Place;
  jump: (place: Destination) => void;
}

export function MessageList({ conversation, rows, place, jump }: Props): ReactElement {
  const { hasOlder, hasNewer, loadOlder, loadNewer, loading } = conversation;
  const { uid } = useAccount();
  const firstIndex = indexOf(place, rows);
  const list = useRef<FlashListRef<Row>>(null);
  const { scrolledUp, follow, onScroll } = useFollowing(list, firstIndex === undefined, hasNewer);
  const notePlace = useReadingPlace(list, rows);

  // A size change is reported a frame late, and a new message should not wait for that.
  useLayoutEffect(() => queueMicrotask(follow), [follow, rows.length]);

  useImperativeHandle(useControls().history, () => ({
    jumpTo: jump,
    jumpToLatest() {
      if (scrolledUp) jump('latest');
    },
  }));

  const renderRow = useCallback(
    ({ item }: { item: Row }) => <HistoryRow {...item} sought={item.message.serverAt === place} />,
    [place],
  );

  return (
    <View className="flex-1 border-t border-line">
      <FlashList
        ref={list}
        role="region"
        aria-label="Messages"
        data={rows}
        drawDistance={DRAW_AHEAD}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={({ kind, message }) => `${kind}/${message.senderId === uid}`}
        initialScrollIndex={firstIndex}
        maintainVisibleContentPosition={FROM_BOTTOM}
        onLayout={follow}
        onContentSizeChange={follow}
        onScroll={(event) => {
          onScroll(event);
          notePlace();
        }}
        // An end is reported only once, so not while a load would make it go unheard.
        onStartReached={loading ? undefined : loadOlder}
        onStartReachedThreshold={LOAD_AHEAD}
        onEndReached={loading ? undefined : loadNewer}
        onEndReachedThreshold={LOAD_AHEAD}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' } as const)}
        ListHeaderComponent={<HistoryEdge more={hasOlder} conversation={conversation} />}
        ListFooterComponent={
          hasNewer ? <HistoryEdge more conversation={conversation} /> : TypingDots
        }
      />
      {scrolledUp && <JumpToLatest />}
    </View>
  );
}

/** The first of that message's rows, so its headings show. Undefined stands for the list's end. */
function indexOf(place: Place, rows: Row[]): number | undefined {
  const target = rows.find(({ kind, message }) => kind === place || message.serverAt === place);
  return target && rows.findIndex(({ message }) => message === target.message);
}
