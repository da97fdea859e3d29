import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useTypists } from '@/hooks/useTypists';
import { useControls } from '../controls';

const DELAYS = [0, 150, 300];

const bounce = {
  animationName: css.keyframes({
    '0%, 50%, 100%': { opacity: 0.4, transform: [{ translateY: 0 }] },
    '25%': { opacity: 1, transform: [{ translateY: -2 }] },
  }),
  animationDuration: 1200,
  animationIterationCount: 'infinite',
} as const;

/** Its room is always kept, so the dots move no message. The header says the same in words. */
export function TypingDots(): ReactElement {
  const typists = useTypists(useControls().chatId);
  const still = useReducedMotion();
  return (
    <View aria-hidden className="h-7 items-start justify-center px-3">
      {typists.length > 0 && (
        <View className="h-[22px] flex-row items-center gap-1 rounded-full bg-other-bubble px-2.5">
          {DELAYS.map((animationDelay) => (
            <Animated.View key={animationDelay} style={!still && { ...bounce, animationDelay }}>
              <View className="size-[7px] rounded-full bg-muted" />
            </Animated.View>
          ))}
        </View>
      )}
    </View>
  );
}
