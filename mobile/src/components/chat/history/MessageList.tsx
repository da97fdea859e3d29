import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useReducer,
  useRef,
  type ReactElement,
} from 'react';
import { Platform, View } from 'react-native';
import type { Conversation } from '@/hooks/useConversation';
import { useControls } from '../controls';
import { HistoryEdge } from './HistoryEdge';
import { HistoryRow } from './HistoryRow';
import { JumpToLatest } from './JumpToLatest';
import { ReadingPlace } from './ReadingPlace';
import { keyOf, type Row } from './rows';
import { Scroller } from './Scroller';
import type { Stretch } from './stretches';
import { TypingDots } from './TypingDots';
import { useFollowing } from './useFollowing';
import type { Destination, Place } from './useLanding';
import { REACH, useStretches } from './useStretches';

/** How many screens from the end a newer page starts to load. */
const LOAD_AHEAD = 1.5;
const FROM_BOTTOM = { startRenderingFromBottom: true };
/** Otherwise the list would start at the top of its last stretch. */
const PAST_THE_END = { viewOffset: 1_000_000 };

interface Props {
  conversation: Conversation;
  rows: Row[];
  place: Place;
  jump: (place: Destination) => void;
}

export function MessageList({ conversation, rows, place, jump }: Props): ReactElement {
  const { hasOlder, hasNewer, loadNewer, loading } = conversation;
  const list = useRef<FlashListRef<Stretch>>(null);
  const landing = rowAt(place, rows);
  const { stretches, cellOf, onLoad, growNearTop } = useStretches(
    list,
    rows,
    landing,
    conversation,
  );
  const startIndex = useStartIndex(stretches, landing ?? rows.at(-1)!);
  const { following, scrolledUp, follow, onScroll } = useFollowing(list, !landing, hasNewer);

  // A size change is reported a frame late, and a new message should not wait for that.
  useLayoutEffect(() => queueMicrotask(follow), [follow, stretches]);

  useImperativeHandle(useControls().history, () => ({
    jumpTo: jump,
    jumpToLatest() {
      if (scrolledUp) jump('latest');
    },
  }));

  // Rows are keyed by their place, so that a recycled cell uses them again.
  const renderStretch = useCallback(
    ({ item }: { item: Stretch }) => (
      <View className="web:[touch-action:pan-y]">
        {item.map((row, slot) => (
          <HistoryRow key={slot} {...row} sought={row.message.serverAt === place} />
        ))}
      </View>
    ),
    [place],
  );

  return (
    <View className="flex-1 border-t border-line">
      <FlashList
        ref={list}
        role="region"
        aria-label="Messages"
        data={stretches}
        drawDistance={REACH}
        renderScrollComponent={Scroller}
        overrideProps={{ onEveryScroll: onScroll }}
        renderItem={renderStretch}
        keyExtractor={([first]) => (first ? keyOf(first) : 'end')}
        getItemType={cellOf}
        initialScrollIndex={startIndex}
        initialScrollIndexParams={landing ? undefined : PAST_THE_END}
        maintainVisibleContentPosition={FROM_BOTTOM}
        onLoad={onLoad}
        onLayout={follow}
        onContentSizeChange={follow}
        onScroll={growNearTop}
        // An end is reported only once, so not while a load would make it go unheard.
        onEndReached={loading ? undefined : loadNewer}
        onEndReachedThreshold={LOAD_AHEAD}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' } as const)}
        ListHeaderComponent={<HistoryEdge more={hasOlder} conversation={conversation} />}
        ListFooterComponent={
          hasNewer ? <HistoryEdge more conversation={conversation} /> : TypingDots
        }
      />
      {Platform.OS === 'web' && (
        <ReadingPlace list={list} stretches={stretches} following={following} />
      )}
      {scrolledUp && <JumpToLatest />}
    </View>
  );
}

/**
 * FlashList's first frame has nothing above the index that it starts at. So it starts drawing at the
 * top, and hears of the real index before anything is painted.
 */
function useStartIndex(stretches: Stretch[], row: Row): number {
  const [hasBegun, begin] = useReducer(() => true, false);
  useLayoutEffect(() => begin(), []);
  return hasBegun ? stretches.findLastIndex((stretch) => stretch.includes(row)) : 0;
}

/** The first of that message's rows, so its headings show. Undefined stands for the list's end. */
function rowAt(place: Place, rows: Row[]): Row | undefined {
  const target = rows.find(({ kind, message }) => kind === place || message.serverAt === place);
  return target && rows.find(({ message }) => message === target.message);
}
