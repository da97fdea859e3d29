import type { ReactElement, ReactNode } from 'react';
import { Platform, Text, View } from 'react-native';

// For what is drawn by the hundred. A browser's own element costs a fraction of a View or a Text.

interface Props {
  className: string;
  children?: ReactNode;
}

/** In a browser it is a block, unless its classes say `flex`. */
export function PlainView(props: Props & { style?: { width: number } }): ReactElement {
  return Platform.OS === 'web' ? <div {...props} /> : <View {...props} />;
}

const RIGHT_TO_LEFT = { writingDirection: 'rtl', textAlign: 'right' } as const;

export function PlainText({
  rightToLeft,
  ...props
}: Props & { rightToLeft?: boolean }): ReactElement {
  return Platform.OS === 'web' ? (
    <div dir={rightToLeft ? 'rtl' : undefined} {...props} />
  ) : (
    <Text style={rightToLeft && RIGHT_TO_LEFT} {...props} />
  );
}
