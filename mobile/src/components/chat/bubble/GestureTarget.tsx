import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { useGestures } from '../history/gestures';
import type { ShownMessage } from '../shownMessage';

interface Props {
  message: ShownMessage;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Turns the list's gestures on this message when it is touched, and slides along with a swipe. */
export function GestureTarget({ message, style, children }: Props): ReactElement {
  const { aimAt, slidingRow, offset } = useGestures();
  const [swiping, setSwiping] = useState(false);
  // Not the message's id, or recycling the row would make its style anew.
  const rowId = useId();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: slidingRow.get() === rowId ? offset.get() : 0 }],
  }));

  return (
    <Animated.View
      style={[style, slide]}
      onStartShouldSetResponderCapture={() => aimAt({ rowId, message, setSwiping })}
    >
      {swiping && (
        <View className="absolute inset-y-0 right-full justify-center pr-2">
          <Icon name="reply" color="accentText" />
        </View>
      )}
      {children}
    </Animated.View>
  );
}
