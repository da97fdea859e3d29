import type { FlashListRef } from '@shopify/flash-list';
import { minBy } from 'es-toolkit';
import { Component, type RefObject } from 'react';
import type { Stretch } from './stretches';

interface Props {
  list: RefObject<FlashListRef<Stretch> | null>;
  stretches: Stretch[];
  following: RefObject<boolean>;
}

/**
 * In a browser, holds the top bubble still when anything above it changes. FlashList holds only the
 * top of a stretch, and scrolls before its content has grown, which near the end falls short.
 * A class, since no hook runs just before React changes the page.
 */
export class ReadingPlace extends Component<Props> {
  override getSnapshotBeforeUpdate(before: Props): (() => void) | null {
    const { list, stretches, following } = this.props;
    if (!list.current || following.current || stretches === before.stretches) return null;
    return notePlace(list.current.getScrollableNode() as HTMLElement);
  }

  override componentDidUpdate(_props: Props, _state: unknown, restore: (() => void) | null): void {
    // By then the list has measured its stretches, and nothing has been painted.
    if (restore) queueMicrotask(restore);
  }

  override render(): null {
    return null;
  }
}

const topOf = (element: Element): number => element.getBoundingClientRect().top;

function notePlace(scroller: HTMLElement): (() => void) | null {
  const edge = topOf(scroller);
  const belowEdge = [...scroller.querySelectorAll('article')].filter(
    (bubble) => bubble.getBoundingClientRect().bottom > edge,
  );
  const bubble = minBy(belowEdge, topOf);
  if (!bubble) return null;
  const top = topOf(bubble);
  return () => {
    const shift = bubble.isConnected ? topOf(bubble) - top : 0;
    if (shift !== 0) scroller.scrollTop += shift;
  };
}
