import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Left alone, the library's body, background and handle each announce themselves as a slider. */
export const unannounced = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

const fade = { appearsOnIndex: 0, disappearsOnIndex: -1 };
const styles = StyleSheet.create({ letTouchesThrough: { pointerEvents: 'box-none' } });

/** VoiceOver ignores only the siblings of a modal view, and this one lies beside the screens. */
export function Layer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.letTouchesThrough]}>
      {children}
    </View>
  );
}

export function Scrim(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...fade} pressBehavior="none" {...unannounced} />;
}

export function DismissingScrim(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      {...fade}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
    />
  );
}

export function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-t-[20px] bg-panel" />;
}

export function Handle(): ReactElement {
  return (
    <View className="items-center pb-3 pt-2.5">
      <View className="h-1 w-9 rounded-full bg-muted opacity-40" />
    </View>
  );
}
