import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState, type Ref } from 'react';
import { BackHandler, Platform, type View, type ViewProps } from 'react-native';
import { holdFocus } from './holdFocus';

/** The props that make a view a modal dialog, closed by each platform's way of backing out. */
export function useDialog(onClose: () => void): ViewProps & { ref: Ref<View> } {
  const [view, setView] = useState<View | null>(null);
  const close = useEffectEvent(onClose);
  const screen = use(NavigationContext);

  // A link, a notification or a browser's Back button can change the screen under the dialog.
  useEffect(() => screen?.addListener('blur', () => close()), [screen]);

  useEffect(() => {
    if (Platform.OS === 'web') {
      return view instanceof HTMLElement ? holdFocus(view, () => close()) : undefined;
    }
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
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
