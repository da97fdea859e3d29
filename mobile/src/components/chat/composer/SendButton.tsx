import type { MouseEvent, ReactElement, TouchEvent } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

interface Props {
  action: 'Send' | 'Save';
  disabled: boolean;
  onPress: () => void;
}

export function SendButton({ action, ...button }: Props): ReactElement {
  return (
    <IconButton
      icon={action === 'Send' ? 'send' : 'check'}
      label={action}
      color="accentText"
      size={26}
      {...button}
      {...(Platform.OS === 'web' && withoutTakingFocus(button.onPress))}
    />
  );
}

/** A browser's click comes well after the finger lifts, and takes the keyboard from the field. */
function withoutTakingFocus(onPress: () => void): object {
  return {
    onMouseDown: (event: MouseEvent) => event.preventDefault(),
    onTouchEnd(event: TouchEvent) {
      event.preventDefault();
      const { clientX: x, clientY: y } = event.changedTouches[0]!;
      const { left, right, top, bottom } = event.currentTarget.getBoundingClientRect();
      if (left <= x && x <= right && top <= y && y <= bottom) onPress();
    },
  };
}
