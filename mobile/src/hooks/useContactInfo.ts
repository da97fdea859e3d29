import type { User } from '@linnet/protocol';
import { useQuery } from '@tanstack/react-query';
import type { StackRoutes } from '@/navigation/routes';
import { isRefusal } from '@/services/errors';
import { useAccount } from './useAccount';
import { useUser } from './useUser';

interface Contact {
  user: User | undefined;
  /** Nobody has that username, or could have it. */
  unknown: boolean;
  error: Error | null;
  retry: () => unknown;
}

/** The person that Contact Info is about, looked up by username when a link gave no more. */
export function useContactInfo({ username, uid }: StackRoutes['ContactInfo']): Contact {
  const { api, cache } = useAccount();

  const { data, error, refetch } = useQuery({
    queryKey: ['contact', uid ?? username],
    queryFn: async () => {
      const user = await (uid ? api.user(uid) : api.userByUsername(username));
      cache.putUsers([user]);
      return user.uid;
    },
    // A username can change hands between visits.
    gcTime: 0,
  });

  return {
    user: useUser(uid ?? data),
    unknown: isRefusal(error, 'not_found') || isRefusal(error, 'bad_input'),
    error,
    retry: refetch,
  };
}
