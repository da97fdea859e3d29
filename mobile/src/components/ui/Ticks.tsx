import type { TickState } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '@/theme/useTheme';
import { tickLabels } from '@/wording/ticks';

const CLOCK = 'M8 2.8a5.2 5.2 0 1 0 0 10.4A5.2 5.2 0 0 0 8 2.8M8 5.3v3l2 1.1';
const ONE_TICK = 'M3.2 8.6l3 3 6.6-7';
const TWO_TICKS = 'M1.1 8.7l2.7 2.8 6.4-6.9M8.2 11.2l.3.3 6.4-6.9';

const paths = { pending: CLOCK, sent: ONE_TICK, delivered: TWO_TICKS, read: TWO_TICKS };

interface Props {
  state: TickState;
  size?: number;
}

/** Read ticks are twice as heavy too, for eyes that cannot tell their hue from the delivered ones. */
export function Ticks({ state, size = 16 }: Props): ReactElement {
  const colors = useColors();
  const read = state === 'read';
  return (
    <View accessible role="img" aria-label={tickLabels[state]}>
      <Svg width={size} height={size} viewBox="0 0 16 16" fill="none">
        <Path
          d={paths[state]}
          stroke={read ? colors.accentText : colors.muted}
          strokeWidth={read ? 2.1 : 1.1}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
