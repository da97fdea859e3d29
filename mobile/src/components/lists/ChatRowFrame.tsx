import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/useNow';
import { listTime } from '@/wording/time';

interface Props {
  avatar: ReactNode;
  title: string;
  at: number;
  onPress: () => void;
  /** The second line. */
  children: ReactNode;
}

/** The layout that a chat in the list and a message among search results share. */
export function ChatRowFrame({ avatar, title, at, onPress, children }: Props): ReactElement {
  const now = useNow();
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 px-4 py-3">
      {avatar}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-3">
          <Text weight="bold" numberOfLines={1} className="shrink">
            {title}
          </Text>
          <Text size={12} color="muted" className="shrink-0">
            {listTime(at, now)}
          </Text>
        </View>
        <View className="min-h-5 flex-row items-center gap-1.5">{children}</View>
      </View>
    </Touchable>
  );
}
