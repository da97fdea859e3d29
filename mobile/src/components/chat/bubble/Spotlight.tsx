import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useColors } from '@/theme/useTheme';

const fade = {
  opacity: 0,
  animationName: css.keyframes({ '0%, 60%': { opacity: 0.25 }, to: { opacity: 0 } }),
  animationDuration: 2000,
};

/** A passing glow behind the message that a jump has landed on. */
export function Spotlight(): ReactElement {
  const backgroundColor = useColors().accentText;
  return <Animated.View style={[StyleSheet.absoluteFill, fade, { backgroundColor }]} />;
}
