import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import { Dimensions } from 'react-native';
import type { Conversation } from '@/hooks/useConversation';
import type { Row } from './rows';
import { cutBefore, cutIntoStretches, openingCuts, positionOf, type Stretch } from './stretches';
import { useReadingPlace } from './useReadingPlace';

/** How far above and below the screen the list keeps rows ready. */
export const REACH = 1200;
/** For 100 ms after it starts, or gains an item at the top, FlashList cannot keep the place. */
const SETTLE_MS = 120;
const CELLS = 4;
/** An item added at the top pushes the last one out of its cell, so the last one is empty. */
const END: Stretch = [];

interface Stretches {
  stretches: Stretch[];
  /** Neighbours get different cells, so a new stretch takes over the one that is furthest away. */
  cellOf: (stretch: Stretch, index: number) => number;
  onLoad: () => void;
  /** To call on every scroll. */
  growNearTop: () => void;
}

/**
 * Hands the list older rows one stretch at a time, each measured as it comes. FlashList remembers
 * sizes by index, so after a larger step it draws the screen twice and loses the reader's place.
 */
export function useStretches(
  list: RefObject<FlashListRef<Stretch> | null>,
  rows: Row[],
  landing: Row | undefined,
  { hasOlder, loading, loadOlder }: Conversation,
): Stretches {
  const cutAfresh = (): number[] => openingCuts(rows, landing, Dimensions.get('window'));
  const [cuts, setCuts] = useState(cutAfresh);
  // After a long absence the newest page replaces what was loaded.
  if (hasOlder && positionOf(rows[0]!) > cuts[0]!) setCuts(cutAfresh());

  const nextCut = cutBefore(rows, cuts[0]!);
  const notePlace = useReadingPlace(list, cuts);
  const [isShown, setShown] = useState(false);
  const hasSettled = useRef(false);
  const askedBefore = useRef<Row>(undefined);

  /** A page that fails would otherwise be asked for again on every scroll. */
  function loadOlderOnce(): void {
    if (loading || askedBefore.current === rows[0]) return;
    askedBefore.current = rows[0];
    loadOlder();
  }

  function growNearTop(): void {
    notePlace();
    if (!hasSettled.current || !list.current || roomAbove(list.current) > REACH) return;
    if (nextCut !== undefined) setCuts([nextCut, ...cuts]);
    if (cutBefore(rows, nextCut ?? cuts[0]!) === undefined) loadOlderOnce();
  }

  const settle = useEffectEvent(() => {
    hasSettled.current = true;
    growNearTop();
  });
  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(settle, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isShown, nextCut, loading, rows.length]);

  return {
    stretches: useMemo(() => [...cutIntoStretches(rows, cuts), END], [rows, cuts]),
    cellOf: (stretch, index) =>
      stretch === END ? CELLS : (index + (CELLS - 1) * cuts.length) % CELLS,
    onLoad: () => setShown(true),
    growNearTop,
  };
}

/** A list too short to scroll never learns that its offset is 0. */
function roomAbove(list: FlashListRef<Stretch>): number {
  const overflow = list.getChildContainerDimensions().height - list.getWindowSize().height;
  return Math.min(list.getAbsoluteLastScrollOffset(), overflow);
}
