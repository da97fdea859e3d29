import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState, type Ref } from 'react';
import { BackHandler, Platform, type View, type ViewProps } from 'react-native';
import { holdFocus } from './holdFocus';

/** The props that make a view a modal dialog, which backing out closes unless text was typed. */
export function useDialog(
  onClose: () => void,
  hasTypedText: boolean = false,
): ViewProps & { ref: Ref<View> } {
  const [view, setView] = useState<View | null>(null);
  const close = useEffectEvent(onClose);
  const backOut = useEffectEvent(() => hasTypedText || onClose());
  const screen = use(NavigationContext);

  // A link, a notification or a browser's Back button can change the screen under the dialog.
  useEffect(() => screen?.addListener('blur', () => close()), [screen]);

  useEffect(() => {
    if (Platform.OS === 'web') {
      return view instanceof HTMLElement ? holdFocus(view, () => backOut()) : undefined;
    }
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      backOut();
      return true;
    });
    return () => backButton.remove();
  }, [view]);

  return {
    ref: setView,
    role: 'dialog',
    'aria-modal': true,
    tabIndex: -1,
    onAccessibilityEscape: onClose,
  };
}
