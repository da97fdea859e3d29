import { impactAsync, selectionAsync } from 'expo-haptics';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/Icon';
import { useControls } from '../controls';
import { isAnswerable, type ShownMessage } from '../shownMessage';

const LONG_PRESS_MS = 400;
/** How far a finger moves before it counts as swiping or as scrolling. */
const SLOP = 12;
const REPLY_AT = 50;
const FURTHEST = 72;

interface Props {
  message: ShownMessage;
  children: ReactNode;
}

/** A long-press opens the message's sheet, and a swipe to the right replies to it. */
export function MessageGestures({ message, children }: Props): ReactElement {
  const controls = useControls();
  const [swiping, setSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function endSwipe(farEnough: boolean): void {
    setSwiping(false);
    if (!farEnough || !isAnswerable(message)) return;
    void selectionAsync();
    controls.reply(message);
  }

  const swipe = Gesture.Pan()
    .enabled(isAnswerable(message))
    .activeOffsetX(SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => offset.set(clamp(SLOP + translationX, 0, FURTHEST)))
    .onEnd((_, completed) => {
      scheduleOnRN(endSwipe, completed && offset.get() >= REPLY_AT);
      offset.set(withTiming(0, { duration: 150 }));
    });

  const longPress = Gesture.LongPress()
    .enabled(!message.unsent)
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(() => {
      void impactAsync();
      controls.open('options', message);
    });

  return (
    <GestureDetector gesture={Gesture.Race(swipe, longPress)} touchAction="pan-y">
      <Animated.View style={slide}>
        {swiping && (
          <View className="absolute inset-y-0 right-full justify-center pr-2">
            <Icon name="reply" color="accentText" />
          </View>
        )}
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
