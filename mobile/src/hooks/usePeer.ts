import { directPeerId, type User } from '@linnet/protocol';
import { useAccount } from './useAccount';
import { useUser } from './useUser';

/** Null in a group. The chat's id tells, so this holds before the chat exists. */
export function usePeerId(chatId: string): string | null {
  return directPeerId(chatId, useAccount().uid);
}

export function usePeer(chatId: string): User | undefined {
  return useUser(usePeerId(chatId));
}
