import type { Message } from '@linnet/protocol';
import { heldMessages } from '@/sync/history';
import { useCached } from './useCached';

export function useMessage(chatId: string, messageId: string): Message | undefined {
  return useCached((cache) => {
    const history = cache.history(chatId);
    return history && heldMessages(history).findLast(({ id }) => id === messageId);
  });
}
