import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface Props {
  any: boolean;
  error: unknown;
  onRetry: () => void;
}

/** An end of the loaded history. Its height is the same in every state, so nothing shifts. */
export function MoreMessages({ any, error, onRetry }: Props): ReactElement {
  const retry = (
    <Touchable onPress={() => onRetry()} className="h-11 justify-center rounded-full px-4">
      <Text size={13} weight="medium" color="accentText" numberOfLines={1}>
        Couldn’t load more. Try again
      </Text>
    </Touchable>
  );
  return (
    <View className="h-11 items-center justify-center">{any && (error ? retry : <Spinner />)}</View>
  );
}
