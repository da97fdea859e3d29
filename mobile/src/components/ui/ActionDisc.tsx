import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionDiscProps {
  icon: IconName;
  label: string;
  busy?: boolean;
  onPress: () => void;
}

export function ActionDisc({ icon, label, busy, onPress }: ActionDiscProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      className="max-w-24 flex-1 items-center gap-1.5 rounded-2xl py-2"
    >
      <View className="size-12 items-center justify-center rounded-full bg-tint">
        {busy ? <Spinner /> : <Icon name={icon} size={22} color="accentText" />}
      </View>
      <Text size={12} weight="medium" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
