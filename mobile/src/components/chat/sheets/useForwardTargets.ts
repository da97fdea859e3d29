import { directChatId, type Chat } from '@linnet/protocol';
import { deburr, keyBy } from 'es-toolkit';
import { useAccount } from '@/hooks/useAccount';
import { useChatList } from '@/hooks/useChatList';
import { useContacts } from '@/hooks/useContacts';

export interface ForwardTarget {
  chat: Chat;
  title: string;
}

const fold = (text: string): string => deburr(text).trim().toLowerCase();

/** The chats that can be written in and whose name holds `search`, newest first. */
export function useForwardTargets(search: string): ForwardTarget[] {
  const { uid, cache } = useAccount();
  const contacts = keyBy(useContacts(), (contact) => directChatId(uid, contact.uid));

  return useChatList().chatIds.flatMap((chatId) => {
    const chat = cache.chat(chatId);
    const title = chat?.type === 'group' ? chat.title : contacts[chatId]?.displayName;
    return chat && title && fold(title).includes(fold(search)) ? { chat, title } : [];
  });
}
