import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useLayoutEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { Background, DismissingScrim, Handle, Layer, Scrim, unannounced } from './sheetParts';
import { useDialog } from './useDialog';

const GAP_ABOVE = 24;
const GAP_BELOW = 16;

interface SheetProps {
  /** What a screen reader calls the sheet. */
  label: string;
  title?: string;
  /** A line under the title. */
  message?: string;
  /** Keeps a stray tap, swipe or Back from closing the sheet and losing the text. */
  hasTypedText?: boolean;
  /** With a fixed height the children bring their own list; without, the sheet fits and scrolls them. */
  height?: `${number}%`;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  label,
  title,
  message,
  hasTypedText = false,
  height,
  onClose,
  children,
}: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const dialog = useDialog(onClose, hasTypedText);
  const insets = useSafeAreaInsets();
  const snapPoints = useMemo(() => height && [height], [height]);

  useLayoutEffect(() => {
    const presented = modal.current;
    if (Platform.OS !== 'web') Keyboard.dismiss();
    presented?.present();
    return () => presented?.dismiss();
  }, []);

  const heading = title !== undefined && (
    <View className="gap-1.5 px-5 pb-3.5">
      <Text role="heading" size={18} weight="bold" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text size={15} color="muted" className="text-center web:text-balance">
          {message}
        </Text>
      )}
    </View>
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
      enablePanDownToClose={!hasTypedText}
      containerComponent={Layer}
      backdropComponent={hasTypedText ? Scrim : DismissingScrim}
      backgroundComponent={Background}
      handleComponent={Handle}
      {...unannounced}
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
