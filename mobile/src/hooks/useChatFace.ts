import { directPeerId, type Chat } from '@linnet/protocol';
import { compact, pick } from 'es-toolkit';
import { chatTitle } from '@/wording/names';
import { useAccount } from './useAccount';
import { useCast } from './useCast';
import { useChatValue } from './useChat';

export type ChatFace = Pick<Chat, 'id' | 'type' | 'photoUrl' | 'memberIds'> & { title: string };

/** What a chat is recognised by: its title and what its avatar needs. No message changes it. */
export function useChatFace(chatId: string): ChatFace | undefined {
  const cast = useCast(compact([directPeerId(chatId, useAccount().uid)]));
  const face = useChatValue(
    chatId,
    (chat) => chat && pick(chat, ['id', 'type', 'title', 'photoUrl', 'memberIds']),
  );
  return face && { ...face, title: chatTitle(face, cast) };
}
