import { keyBy } from 'es-toolkit';
import type { Cast } from '@/wording/names';
import { useAccount } from './useAccount';
import { useUsers } from './useUser';

/** What the wording functions need in order to name these people. */
export function useCast(uids: readonly string[]): Cast {
  return { myUid: useAccount().uid, users: keyBy(useUsers(uids), ({ uid }) => uid) };
}
