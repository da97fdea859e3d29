import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '@/stores/toast';
import { Text } from './Text';

/** Floats above the tab bar or the composer, and above the keyboard when it is open. */
export function Toast(): ReactElement {
  const { text } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View
      className="pointer-events-none absolute inset-x-4 pb-20"
      style={{ bottom: insets.bottom }}
    >
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        {text !== null && (
          <Animated.View entering={FadeIn} exiting={FadeOut}>
            <View role="alert" className="max-w-full self-center rounded-2xl bg-inverse px-4 py-3">
              <Text size={14} weight="medium" color="onInverse" className="text-center">
                {text}
              </Text>
            </View>
          </Animated.View>
        )}
      </KeyboardStickyView>
    </View>
  );
}
