import { useStore } from 'zustand';
import type { Account } from '@/sync/account';
import { useEngine } from './EngineProvider';

/** The same object for a whole sign-in, so it causes no render. */
export function useAccount(): Account {
  const account = useStore(useEngine().session, (session) => session.account);
  if (!account) throw new Error('useAccount is only for what shows after sign-in');
  return account;
}
