import { directChatId, type Chat } from '@linnet/protocol';
import { keyBy } from 'es-toolkit';
import { useAccount } from '@/hooks/useAccount';
import { useChatList } from '@/hooks/useChatList';
import { useContacts } from '@/hooks/useContacts';
import { useMatchingChats } from '@/hooks/useMatchingChats';

export interface ForwardTarget {
  chat: Chat;
  title: string;
}

/** The chats that can be written in and that match `search`, newest first. */
export function useForwardTargets(search: string): ForwardTarget[] {
  const { uid, cache } = useAccount();
  const contacts = keyBy(useContacts(), (contact) => directChatId(uid, contact.uid));
  const { chatIds } = useChatList();
  const matchingIds = useMatchingChats(search);

  return (search.trim() === '' ? chatIds : matchingIds).flatMap((chatId) => {
    const chat = cache.chat(chatId);
    const title = chat?.type === 'group' ? chat.title : contacts[chatId]?.displayName;
    return chat && title ? { chat, title } : [];
  });
}
