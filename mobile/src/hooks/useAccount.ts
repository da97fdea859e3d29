import { useStore } from 'zustand';
import type { Session } from '@/stores/session';
import type { Account } from '@/sync/account';
import { useEngine } from './EngineProvider';

// With a new selector, React would check the store again after every render of every caller.
const accountOf = (session: Session): Account | null => session.account;

/** The same object for a whole sign-in, so it causes no render. */
export function useAccount(): Account {
  const account = useStore(useEngine().session, accountOf);
  if (!account) throw new Error('useAccount is only for what shows after sign-in');
  return account;
}
