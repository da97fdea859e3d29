import type { FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import { keyOf, type Row } from './rows';

/**
 * Puts the top row back exactly after an older page: FlashList can be out by part of a tall bubble.
 * Only in a browser, since on a phone setting the offset would stop a fling.
 * Returns the function that notes the place, to call on every scroll.
 */
export function useReadingPlace(
  list: RefObject<FlashListRef<Row> | null>,
  rows: Row[],
): () => void {
  const place = useRef({ key: '', scrolledPast: 0 });
  const oldestId = rows[0]?.message.id;

  const restore = useEffectEvent(() => {
    const { key, scrolledPast } = place.current;
    const index = rows.findIndex((row) => keyOf(row) === key);
    // By then the list has measured its rows, and nothing has been painted.
    queueMicrotask(() => {
      const layout = list.current?.getLayout(index);
      if (layout)
        list.current?.scrollToOffset({ offset: layout.y + scrolledPast, animated: false });
    });
  });

  useLayoutEffect(() => {
    if (Platform.OS === 'web') restore();
  }, [oldestId]);

  return () => {
    if (!list.current) return;
    const index = list.current.getFirstVisibleIndex();
    const row = rows[index];
    const layout = list.current.getLayout(index);
    const offset = list.current.getAbsoluteLastScrollOffset();
    if (row && layout) place.current = { key: keyOf(row), scrolledPast: offset - layout.y };
  };
}
