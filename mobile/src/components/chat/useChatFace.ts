import type { Chat } from '@linnet/protocol';
import { pick } from 'es-toolkit';
import { useChatValue } from '@/hooks/useChat';

const FACE = ['id', 'type', 'title', 'photoUrl', 'memberIds'] as const;

/** What names and pictures a chat, without the fields that every message and tick changes. */
export function useChatFace(chatId: string): Pick<Chat, (typeof FACE)[number]> | undefined {
  return useChatValue(chatId, (chat) => chat && pick(chat, FACE));
}
