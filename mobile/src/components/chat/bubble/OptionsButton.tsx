import type { ReactElement } from 'react';
import { FOCUS_RING } from '@/components/ui/Touchable';

interface Props {
  side: 'left' | 'right';
  onPress: () => void;
}

/**
 * Does a long-press's job in a browser, for a mouse, a keyboard or a screen reader. Every row has
 * one, so it is the browser's own button, which costs far less than a Pressable.
 */
export function OptionsButton({ side, onPress }: Props): ReactElement {
  return (
    <button
      aria-label="Options"
      onClick={onPress}
      className={`absolute size-11 rounded-full font-regular text-[11px] text-muted opacity-0 -outline-offset-2 hover:bg-pressed focus-visible:opacity-100 group-hover:opacity-100 ${FOCUS_RING} ${side === 'left' ? 'right-full' : 'left-full'}`}
    >
      •••
    </button>
  );
}
