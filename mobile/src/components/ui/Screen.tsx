import type { ReactElement, ReactNode } from 'react';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

interface Props {
  children: ReactNode;
  /** The edges to keep clear of notches. A header sees to the top, and the tab bar to the bottom. */
  edges?: Edge[];
}

export function Screen({ children, edges = ['left', 'right', 'bottom'] }: Props): ReactElement {
  return (
    <SafeAreaView edges={edges} className="flex-1 bg-page">
      {children}
    </SafeAreaView>
  );
}
