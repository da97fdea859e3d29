import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useLayoutEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { useDialog } from './useDialog';

const GAP_ABOVE = 24;
const GAP_BELOW = 16;

interface SheetProps {
  /** What a screen reader calls the sheet. */
  label: string;
  title?: string;
  /** With a fixed height the children bring their own list; without, the sheet fits and scrolls them. */
  height?: `${number}%`;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ label, title, height, onClose, children }: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const dialog = useDialog(onClose);
  const insets = useSafeAreaInsets();
  const snapPoints = useMemo(() => height && [height], [height]);

  useLayoutEffect(() => {
    const presented = modal.current;
    if (Platform.OS !== 'web') Keyboard.dismiss();
    presented?.present();
    return () => presented?.dismiss();
  }, []);

  const heading = title !== undefined && (
    <Text role="heading" size={18} weight="bold" className="px-5 pb-2 text-center">
      {title}
    </Text>
  );

  return (
    <BottomSheetModal
      ref={modal}
      // An unmounted sheet reports here once it has slid away, when its successor may be open.
      onDismiss={() => modal.current && onClose()}
      snapPoints={snapPoints}
      enableDynamicSizing={height === undefined}
      topInset={insets.top + GAP_ABOVE}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <View {...dialog} aria-label={label} className="flex-1 web:outline-none">
        {height === undefined ? (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + GAP_BELOW }}
          >
            {heading}
            {children}
          </BottomSheetScrollView>
        ) : (
          <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
            {heading}
            {children}
          </View>
        )}
      </View>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
    />
  );
}

// The library's own background and handle both announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-t-[20px] bg-panel" />;
}

function Handle(): ReactElement {
  return (
    <View className="items-center pb-3 pt-2.5">
      <View className="h-1 w-9 rounded-full bg-muted opacity-40" />
    </View>
  );
}
