import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Conversation } from '@/hooks/useConversation';

interface Props {
  /** Whether the chat goes on past this end. */
  more: boolean;
  conversation: Pick<Conversation, 'loading' | 'error' | 'retry'>;
}

/** An end of the loaded history. Its height is the same in every state, so nothing shifts. */
export function HistoryEdge({
  more,
  conversation: { loading, error, retry },
}: Props): ReactElement {
  return (
    <View className="h-11 items-center justify-center">
      {more && loading && <Spinner />}
      {more && !loading && error !== null && (
        <Touchable onPress={retry} className="h-11 justify-center rounded-full px-4">
          <Text size={13} weight="medium" color="accentText" numberOfLines={1}>
            Couldn’t load more. Try again
          </Text>
        </Touchable>
      )}
    </View>
  );
}
