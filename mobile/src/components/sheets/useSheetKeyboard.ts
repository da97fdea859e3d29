import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { TextInputProps } from 'react-native';

/**
 * Lets a text field lift the sheet that it is in, if any, above the keyboard.
 * The library's BottomSheetTextInput does the same, but throws on blur in a browser.
 */
export function useSheetKeyboard(): Required<Pick<TextInputProps, 'onFocus' | 'onBlur'>> {
  const keyboard = useBottomSheetInternal(true)?.animatedKeyboardState;
  return {
    onFocus: ({ nativeEvent: { target } }) => keyboard?.set((state) => ({ ...state, target })),
    onBlur: ({ nativeEvent: { target } }) =>
      keyboard?.set((state) => (state.target === target ? { ...state, target: undefined } : state)),
  };
}
