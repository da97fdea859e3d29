import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 py-6"
    >
      <View className="mb-5 size-20 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={38} color="accentText" />
      </View>
      <View role="status" className="max-w-72 gap-1.5">
        <Text weight="semibold" className="text-center web:text-balance">
          {title}
        </Text>
        {hint !== undefined && (
          <Text size={14} color="muted" className="text-center web:text-balance">
            {hint}
          </Text>
        )}
      </View>
      {action && <Button {...action} className="mt-6" />}
    </ScrollView>
  );
}
