import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

// `invisible` has a browser work out every style on that screen again, so only old ones get it.
const HIDDEN =
  'web:[content-visibility:hidden] web:supports-[not(content-visibility:hidden)]:invisible';

export function screenLayout({ children }: PropsWithChildren): ReactElement {
  return <HiddenWhileCovered>{children}</HiddenWhileCovered>;
}

/** Keeps screen readers and the Tab key out of a covered screen, which keeps its layout. */
function HiddenWhileCovered({ children }: PropsWithChildren): ReactElement {
  const covered = !useIsFocused();
  return (
    <View aria-hidden={covered} collapsable={false} className={`flex-1 ${covered ? HIDDEN : ''}`}>
      {children}
    </View>
  );
}
