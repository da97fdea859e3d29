import type { ReactElement } from 'react';
import { View } from 'react-native';
import { badgeText } from '@/wording/count';
import { Text } from './Text';

interface Props {
  count: number;
  muted?: boolean;
}

export function UnreadPill({ count, muted }: Props): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={`${count} unread`}
      className={`min-h-5 min-w-5 items-center justify-center rounded-full px-1.5 ${muted ? 'bg-chip' : 'bg-danger'}`}
    >
      <Text size={12} weight="bold" color={muted ? 'ink' : 'onAccent'} maxFontSizeMultiplier={1.4}>
        {badgeText(count)}
      </Text>
    </View>
  );
}
