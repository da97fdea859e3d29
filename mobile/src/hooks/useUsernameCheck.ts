import { usernameSchema } from '@linnet/protocol';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from './useAccount';
import { useDebounced } from './useDebounced';
import { useMe } from './useMe';

const DEBOUNCE_MS = 400;

/** `unknown` covers a malformed username, your own, and a check that failed: saving settles those. */
type Availability = 'unknown' | 'checking' | 'available' | 'taken';

export function useUsernameCheck(typed: string): Availability {
  const { api } = useAccount();
  const me = useMe();
  const username = usernameSchema.safeParse(typed).data;
  const isNew = username !== undefined && username !== me.username;
  const settled = useDebounced(username, DEBOUNCE_MS) === username;

  const { data: available, isError } = useQuery({
    queryKey: ['usernameAvailable', username],
    queryFn: isNew && settled ? () => api.checkUsername(username) : skipToken,
    gcTime: 0,
  });

  if (!isNew || isError) return 'unknown';
  if (available === undefined) return 'checking';
  return available ? 'available' : 'taken';
}
