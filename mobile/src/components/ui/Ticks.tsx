import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { TickState } from '@linnet/protocol';
import { memo, type ReactElement } from 'react';
import { useColors } from '@/theme/useTheme';
import { tickLabels } from '@/wording/ticks';
import type { IconName } from './Icon';

const icons: Record<TickState, IconName> = {
  pending: 'schedule',
  sent: 'done',
  delivered: 'done-all',
  read: 'done-all',
};

// Android draws no shadow that has no radius.
const SECOND_STROKE = { textShadowOffset: { width: 0, height: 1 }, textShadowRadius: 0.01 };

interface Props {
  state: TickState;
  size?: number;
}

/** Read ticks are heavier, for eyes that cannot tell them by their hue. */
export const Ticks = memo(function Ticks({ state, size = 16 }: Props): ReactElement {
  const color = useColors()[state === 'read' ? 'accentText' : 'muted'];
  return (
    <MaterialIcons
      role="img"
      aria-label={tickLabels[state]}
      name={icons[state]}
      size={state === 'pending' ? size - 3 : size}
      color={color}
      style={[
        { width: size, lineHeight: size, textAlign: 'center' },
        state === 'read' && { ...SECOND_STROKE, textShadowColor: color },
      ]}
    />
  );
});
