import type { ReactElement } from 'react';
import { FOCUS_RING } from '@/components/ui/Touchable';
import { useControls } from '../controls';
import type { ShownMessage } from '../shownMessage';

interface Props {
  message: ShownMessage;
  own: boolean;
}

/**
 * Does a long-press's job in a browser, for a mouse, a keyboard or a screen reader. Every row has
 * one, so it is the browser's own button, which costs far less than a Pressable.
 */
export function OptionsButton({ message, own }: Props): ReactElement {
  const { open } = useControls();
  return (
    <button
      aria-label="Options"
      onClick={() => open('options', message)}
      className={`absolute inset-y-0 my-auto size-11 cursor-pointer rounded-full border-0 bg-transparent p-0 font-regular text-[11px] text-muted opacity-0 -outline-offset-2 hover:bg-pressed focus-visible:opacity-100 group-hover:opacity-100 ${FOCUS_RING} ${own ? 'right-full' : 'left-full'}`}
    >
      •••
    </button>
  );
}
