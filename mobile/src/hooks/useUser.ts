import type { User } from '@linnet/protocol';
import { skipToken, useQuery } from '@tanstack/react-query';
import { compact, omit } from 'es-toolkit';
import { useAccount } from './useAccount';
import { useCached } from './useCached';
import { useOffline } from './useOffline';

type Uid = string | null | undefined;

/** Without a link there is no telling whether someone is still online. */
function asKnown(user: User | undefined, offline: boolean): User | undefined {
  return offline && user?.online ? omit(user, ['online', 'lastOnlineAt']) : user;
}

function useFetchedUser(uid: Uid, fetch: 'always' | 'ifUnknown'): User | undefined {
  const { api, cache } = useAccount();
  const offline = useOffline();
  const user = useCached(() => (uid ? asKnown(cache.user(uid), offline) : undefined));

  async function fetchIntoCache(wanted: string): Promise<null> {
    cache.putUsers([await api.user(wanted)]);
    return null;
  }

  useQuery({
    queryKey: ['user', uid],
    queryFn: uid ? () => fetchIntoCache(uid) : skipToken,
    enabled: fetch === 'always' || !user,
    notifyOnChangeProps: [],
  });
  return user;
}

export function useUser(uid: Uid): User | undefined {
  return useFetchedUser(uid, 'ifUnknown');
}

/** For showing presence, which arrives by itself only for people with whom there is a direct chat. */
export function useFreshUser(uid: Uid): User | undefined {
  return useFetchedUser(uid, 'always');
}

/** Those of `uids` whom the device knows. */
export function useUsers(uids: readonly string[]): User[] {
  return useCached((cache) => compact(uids.map(cache.user)));
}
