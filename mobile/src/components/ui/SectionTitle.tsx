import type { PropsWithChildren, ReactElement } from 'react';
import { Text } from './Text';

export function SectionTitle({ children }: PropsWithChildren): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      size={13}
      weight="semibold"
      color="muted"
      className="px-4 pb-1 pt-4"
    >
      {children}
    </Text>
  );
}
