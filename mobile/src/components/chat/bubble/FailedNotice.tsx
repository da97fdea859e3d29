import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import type { OutboxItem } from '@/sync/outboxItem';
import { useControls } from '../controls';

export function FailedNotice({ item }: { item: OutboxItem }): ReactElement {
  const { outbox } = useAccount();
  const { tap } = useControls();
  return (
    <Touchable
      onPress={() => tap(() => outbox.retry(item.messageId))}
      className="min-h-11 max-w-[85%] flex-row items-center gap-2 rounded-xl px-2 py-1"
    >
      <View className="shrink items-end">
        <Text size={13} weight="semibold" color="dangerText">
          Tap to retry
        </Text>
        {item.reason !== undefined && (
          <Text size={12} color="muted" className="text-right">
            {item.reason}
          </Text>
        )}
      </View>
      <Icon name="error" size={20} color="dangerText" />
    </Touchable>
  );
}
