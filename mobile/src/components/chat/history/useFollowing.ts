import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { Stretch } from './stretches';

/** This close to its end, the list is at its end. */
const SLACK = 8;

interface Following {
  following: RefObject<boolean>;
  scrolledUp: boolean;
  /** To call when the list or its content changes size. */
  follow: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Holds the list at the latest message until the person scrolls away. FlashList's own autoscroll
 * goes by distance alone, and so lets go when messages come faster than it scrolls.
 */
export function useFollowing(
  list: RefObject<FlashListRef<Stretch> | null>,
  startsAtEnd: boolean,
  hasNewer: boolean,
): Following {
  const following = useRef(startsAtEnd && !hasNewer);
  const previous = useRef({ offset: 0, below: 0, height: 0 });
  const [scrolledUp, setScrolledUp] = useState(false);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const { height } = nativeEvent.layoutMeasurement;
    const below = nativeEvent.contentSize.height - height - offset;
    // The list also moves by itself, but then it gets no further from its end unless it is resized.
    const before = previous.current;
    const byHand = offset !== before.offset && below > before.below && height === before.height;
    previous.current = { offset, below, height };

    if (below <= SLACK) following.current = !hasNewer;
    else if (byHand) following.current = false;
    setScrolledUp(!following.current);
  }

  const follow = useCallback(() => {
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [list]);

  return { following, scrolledUp: scrolledUp || hasNewer, follow, onScroll };
}
