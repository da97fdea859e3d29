import type { TickState } from '@linnet/protocol';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { tickLabels } from '@/wording/ticks';
import { Icon, type IconName } from './Icon';

const icons: Record<TickState, IconName> = {
  pending: 'schedule',
  sent: 'done',
  delivered: 'done-all',
  read: 'done-all',
};

interface Props {
  state: TickState;
  size?: number;
}

/** Read ticks are drawn twice, and so heavier, for eyes that cannot tell them by their hue. */
export const Ticks = memo(function Ticks({ state, size = 16 }: Props): ReactElement {
  const glyph = (
    <Icon
      name={icons[state]}
      size={state === 'pending' ? size - 3 : size}
      color={state === 'read' ? 'accentText' : 'muted'}
    />
  );
  return (
    <View
      accessible
      role="img"
      aria-label={tickLabels[state]}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      {glyph}
      {state === 'read' && <View className="absolute top-px">{glyph}</View>}
    </View>
  );
});
