import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens a Conversation, at a message's `serverAt` if given. One that is already open is returned to. */
export function useOpenChat(): (chatId: string, at?: number) => void {
  const navigation = useNavigation();
  return useCallback(
    (chatId, at) =>
      navigation.navigate('Conversation', at === undefined ? { chatId } : { chatId, at }, {
        pop: true,
      }),
    [navigation],
  );
}
