import type { ReactElement } from 'react';
import { Text, type TextColor } from '@/components/ui/Text';

interface Props {
  discSize: number;
  color: TextColor;
  children: string;
}

/** Part of a picture, so it follows the disc's size and not the system's text size. */
export function DiscText({ discSize, color, children }: Props): ReactElement {
  return (
    <Text
      weight="semibold"
      color={color}
      allowFontScaling={false}
      style={{ fontSize: discSize * 0.38, lineHeight: discSize * 0.6 }}
    >
      {children}
    </Text>
  );
}
