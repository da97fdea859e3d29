import type { TickState } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tickLabels } from '@/wording/ticks';
import { Icon } from './Icon';

const icons = {
  pending: 'schedule',
  sent: 'done',
  delivered: 'done-all',
  read: 'done-all',
} as const;

interface Props {
  state: TickState;
  size?: number;
}

/** Read ticks are underlined too, for eyes that cannot tell their hue from the delivered ones. */
export function Ticks({ state, size = 16 }: Props): ReactElement {
  const read = state === 'read';
  return (
    <View
      accessible
      role="img"
      aria-label={tickLabels[state]}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Icon
        name={icons[state]}
        size={state === 'pending' ? size - 3 : size}
        color={read ? 'accentText' : 'muted'}
      />
      {read && (
        <View className="absolute inset-x-px -bottom-px h-0.5 rounded-full bg-accent-text" />
      )}
    </View>
  );
}
