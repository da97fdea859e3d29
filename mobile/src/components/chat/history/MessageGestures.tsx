import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useControls } from '../controls';
import { createGestures, GesturesContext } from './gestures';

/** One detector for all the rows inside, since a detector is the dearest part of a row to make. */
export function MessageGestures({ children }: PropsWithChildren): ReactElement {
  const controls = useControls();
  const slidingRow = useSharedValue<string | null>(null);
  const offset = useSharedValue(0);
  const gestures = useMemo(
    () => createGestures(controls, { slidingRow, offset }),
    [controls, slidingRow, offset],
  );

  return (
    <GesturesContext value={gestures}>
      <GestureDetector gesture={gestures.gesture} touchAction="pan-y">
        <View className="flex-1" onStartShouldSetResponderCapture={() => gestures.aimAt(null)}>
          {children}
        </View>
      </GestureDetector>
    </GesturesContext>
  );
}
