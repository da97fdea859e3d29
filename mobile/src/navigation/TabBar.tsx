import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { UnreadPill } from '@/components/ui/UnreadPill';
import { useUnreadTotal } from '@/hooks/useUnreadTotal';
import type { TabRoutes } from './routes';

const icons: Record<keyof TabRoutes, { selected: IconName; resting: IconName }> = {
  Chats: { selected: 'chat-bubble', resting: 'chat-bubble-outline' },
  People: { selected: 'people', resting: 'people-outline' },
  Profile: { selected: 'person', resting: 'person-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const unread = useUnreadTotal();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as keyof TabRoutes}
          selected={index === state.index}
          // On the Chat List the rows carry the counts.
          unread={name === 'Chats' && index !== state.index ? unread : 0}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          }}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabRoutes;
  selected: boolean;
  unread: number;
  onPress: () => void;
}

function TabButton({ name, selected, unread, onPress }: TabButtonProps): ReactElement {
  const color = selected ? 'accentText' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={unread > 0 ? `${name}, ${unread} unread` : name}
      aria-selected={selected}
      onPress={onPress}
      className="h-14 flex-1 items-center justify-center gap-0.5"
    >
      <Icon name={icons[name][selected ? 'selected' : 'resting']} color={color} />
      <Text
        size={12}
        weight={selected ? 'semibold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </Text>
      <View className="absolute left-1/2 top-0.5 ml-1">
        <UnreadPill count={unread} />
      </View>
    </Touchable>
  );
}
