import type { Chat } from '@linnet/protocol';
import { compact, pick } from 'es-toolkit';
import { chatTitle } from '@/wording/names';
import { useCast } from './useCast';
import { useChatValue } from './useChatValue';
import { usePeerId } from './usePeer';

export type ChatFace = Pick<Chat, 'id' | 'type' | 'photoUrl' | 'memberIds'> & { title: string };

/** What a chat is recognised by: its title and what its avatar needs. No message changes it. */
export function useChatFace(chatId: string): ChatFace | undefined {
  const cast = useCast(compact([usePeerId(chatId)]));
  const face = useChatValue(
    chatId,
    (chat) => chat && pick(chat, ['id', 'type', 'title', 'photoUrl', 'memberIds']),
  );
  return face && { ...face, title: chatTitle(face, cast) };
}
