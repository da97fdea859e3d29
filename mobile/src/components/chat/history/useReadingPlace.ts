import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import type { Stretch } from './stretches';

/**
 * Keeps the place exactly when a cut adds a stretch at the top. In a browser FlashList scrolls before
 * its content has grown, which near the end falls short. Returns the function that notes the place.
 */
export function useReadingPlace(
  list: RefObject<FlashListRef<Stretch> | null>,
  cuts: number[],
): () => void {
  const place = useRef<number>(undefined);

  useLayoutEffect(() => {
    // By then the list has measured the stretch, and nothing has been painted.
    queueMicrotask(() => {
      if (!list.current || place.current === undefined) return;
      const added = list.current.getLayout(0)?.height ?? 0;
      list.current.scrollToOffset({ offset: place.current + added, animated: false });
    });
  }, [list, cuts]);

  return () => {
    if (Platform.OS !== 'web' || !list.current) return;
    place.current = (list.current.getScrollableNode() as HTMLElement).scrollTop;
  };
}
