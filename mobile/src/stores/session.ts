import type { Me } from '@linnet/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '@/sync/account';

export interface Session {
  status: 'starting' | 'signedOut' | 'signedIn';
  me: Me | null;
  /** After a sign-out it stays, closed and empty, for the screens that are still on their way out. */
  account: Account | null;
}

export function createSessionStore(): StoreApi<Session> {
  return createStore<Session>(() => ({ status: 'starting', me: null, account: null }));
}
