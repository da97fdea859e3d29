import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

// Made once, and from text, because every row has one.
const DOTS = (
  <Text aria-hidden size={11} color="muted">
    •••
  </Text>
);

interface Props {
  side: 'left' | 'right';
  onPress: () => void;
}

/** Does a long-press's job in a browser, for a mouse, a keyboard or a screen reader. */
export function OptionsButton({ side, onPress }: Props): ReactElement {
  return (
    <Touchable
      aria-label="Options"
      onPress={onPress}
      className={`absolute size-11 items-center justify-center rounded-full opacity-0 focus-visible:opacity-100 group-hover:opacity-100 ${side === 'left' ? 'right-full' : 'left-full'}`}
    >
      {DOTS}
    </Touchable>
  );
}
