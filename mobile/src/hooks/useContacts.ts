import type { User } from '@linnet/protocol';
import { useAccount } from './useAccount';
import { useCached } from './useCached';

/** The people with whom there is a direct chat, newest chat first. */
export function useContacts(): User[] {
  const { uid } = useAccount();
  return useCached((cache) =>
    (cache.chats() ?? [])
      .filter(({ type }) => type === 'direct')
      .flatMap(({ memberIds }) => Object.keys(memberIds))
      .flatMap((memberId) => (memberId === uid ? [] : (cache.user(memberId) ?? []))),
  );
}
