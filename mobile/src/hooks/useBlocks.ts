import type { User } from '@linnet/protocol';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { showToast } from '@/stores/toast';
import { useAccount } from './useAccount';

const queryKey = ['blocks'];

export function useBlockedPeople(): UseQueryResult<User[]> {
  const { api } = useAccount();
  return useQuery({ queryKey, queryFn: () => api.blocks() });
}

export function useHasBlocked(user: User | undefined): boolean {
  return useBlockedPeople().data?.some(({ uid }) => uid === user?.uid) ?? false;
}

export function useBlocking(): Record<'block' | 'unblock', (user: User) => Promise<void>> {
  const { api } = useAccount();
  const queryClient = useQueryClient();

  async function announce(news: string): Promise<void> {
    await queryClient.invalidateQueries({ queryKey });
    showToast(news);
  }

  return {
    block: ({ uid, displayName }) =>
      api.block(uid).then(() => announce(`You blocked ${displayName}`)),
    unblock: ({ uid, displayName }) =>
      api.unblock(uid).then(() => announce(`You unblocked ${displayName}`)),
  };
}
