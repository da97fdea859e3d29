import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';

interface Props {
  icon: IconName;
  size: number;
}

export function BlankAvatar({ icon, size }: Props): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full bg-chip"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color="muted" />
    </View>
  );
}
