import { useCached } from './useCached';

interface ChatList {
  /** Newest first. */
  chatIds: string[];
  status: 'loading' | 'ready';
}

export function useChatList(): ChatList {
  const chatIds = useCached((cache) => cache.chats()?.map(({ id }) => id));
  return chatIds ? { chatIds, status: 'ready' } : { chatIds: [], status: 'loading' };
}
