import type { User } from '@linnet/protocol';
import { useAccount } from './useAccount';
import { useChatValue } from './useChatValue';
import { useUsers } from './useUser';

export interface Member {
  user: User;
  isMe: boolean;
  isAdmin: boolean;
}

/** A group's members: you, then its admins, then the rest by name. */
export function useMembers(chatId: string): Member[] {
  const { uid } = useAccount();
  const memberIds = useChatValue(chatId, (chat) => Object.keys(chat?.memberIds ?? {}));
  const adminIds = useChatValue(chatId, (chat) => chat?.adminIds ?? {});

  return useUsers(memberIds)
    .map((user) => ({ user, isMe: user.uid === uid, isAdmin: user.uid in adminIds }))
    .sort(
      (a, b) =>
        Number(b.isMe) - Number(a.isMe) ||
        Number(b.isAdmin) - Number(a.isAdmin) ||
        a.user.displayName.localeCompare(b.user.displayName),
    );
}
