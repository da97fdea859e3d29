import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room between the caret and the keyboard for a field's error. */
const CLEARANCE = 64;

export function FormScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView bottomOffset={CLEARANCE} keyboardShouldPersistTaps="handled">
      {children}
    </KeyboardAwareScrollView>
  );
}
