import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** Looks like a search field, and opens the screen that has one. */
export function SearchButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label="Search"
      feedback="dim"
      onPress={onPress}
      className="min-h-11 flex-1 justify-center rounded-full"
    >
      <View className="min-h-[34px] flex-row items-center gap-2 rounded-full bg-well px-3">
        <Icon name="search" size={20} color="muted" />
        <Text size={15} color="muted" numberOfLines={1} className="shrink">
          Search
        </Text>
      </View>
    </Touchable>
  );
}
