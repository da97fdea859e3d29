import { sumBy } from 'es-toolkit';
import { isMuted } from '@/sync/chatRow';
import { useCached } from './useCached';

export function useUnreadTotal(): number {
  return useCached((cache) =>
    sumBy(cache.chats() ?? [], (chat) => (isMuted(chat) ? 0 : chat.unreadCount)),
  );
}
