import { useCast } from '@/hooks/useCast';
import { useChatValue } from '@/hooks/useChatValue';
import { useNow } from '@/hooks/useNow';
import { usePeer } from '@/hooks/usePeer';
import { useTypists } from '@/hooks/useTypists';
import { count } from '@/wording/count';
import { presenceText } from '@/wording/time';
import { typingText } from '@/wording/typing';

/** The line under a Conversation's name. */
export function useStatus(chatId: string): { text: string | null; typing: boolean } {
  const peer = usePeer(chatId);
  const members = useChatValue(chatId, (chat) => Object.keys(chat?.memberIds ?? {}).length);
  const typists = useTypists(chatId);
  const now = useNow();

  const typing = typingText(typists, peer ? 'direct' : 'group', useCast(typists));
  const atRest = peer ? presenceText(peer, now) : count(members, 'member');
  return { text: typing ?? atRest, typing: typing !== null };
}
