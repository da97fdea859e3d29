import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
  trailing?: ReactNode;
}

export function IconRow({ icon, label, detail, danger, trailing, ...props }: Props): ReactElement {
  return (
    <Touchable
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      className="flex-row items-center gap-3 px-4 py-2"
      {...props}
    >
      <View className="size-10 items-center justify-center rounded-full bg-well">
        <Icon name={icon} size={22} color={danger ? 'dangerText' : 'accentText'} />
      </View>
      <View className="flex-1">
        <Text weight="medium" color={danger ? 'dangerText' : 'ink'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text size={13} color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
