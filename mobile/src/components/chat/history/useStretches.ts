import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import { Dimensions } from 'react-native';
import type { Conversation } from '@/hooks/useConversation';
import type { Row } from './rows';
import { cutBefore, cutIntoStretches, openingCuts, wereReplaced, type Stretch } from './stretches';

/** How far above the screen rows are ready. The list must draw as far, to measure each that comes. */
export const REACH = 1200;
/**
 * For 100 ms after it starts, FlashList cannot keep the place. Nor can it after gaining an item at the
 * top, but then it reports no scrolling either.
 */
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
  if (wereReplaced(rows, cuts[0]!, hasOlder)) setCuts(cutAfresh());

  const nextCut = cutBefore(rows, cuts[0]!);
  const [isShown, setShown] = useState(false);
  const hasStarted = useRef(false);
  const askedBefore = useRef<Row>(undefined);

  /** A page that fails would otherwise be asked for again on every scroll. */
  function loadOlderOnce(): void {
    if (loading || askedBefore.current === rows[0]) return;
    askedBefore.current = rows[0];
    loadOlder();
  }

  function growNearTop(): void {
    if (!hasStarted.current || !list.current || roomAbove(list.current) > REACH) return;
    if (nextCut !== undefined) setCuts([nextCut, ...cuts]);
    if (cutBefore(rows, nextCut ?? cuts[0]!) === undefined) loadOlderOnce();
  }

  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => (hasStarted.current = true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  const growAtRest = useEffectEvent(growNearTop);
  useEffect(() => {
    const timer = setTimeout(growAtRest, SETTLE_MS);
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
