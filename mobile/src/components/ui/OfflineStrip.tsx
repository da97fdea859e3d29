import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOffline } from '@/hooks/useOffline';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineStrip(): ReactElement | null {
  const offline = useOffline();
  const focused = useIsFocused();
  if (!offline) return null;
  return (
    <View
      role="status"
      className="min-h-7 flex-row items-center justify-center gap-1.5 bg-chip px-4"
    >
      {/* Every screen in the stack has a strip, and only one of them should be announced. */}
      {focused && (
        <>
          <Icon name="cloud-off" size={15} />
          <Text size={13} weight="medium" aria-live="polite" className="shrink">
            {"You're offline. Reconnecting…"}
          </Text>
        </>
      )}
    </View>
  );
}
