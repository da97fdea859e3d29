import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Cache } from '@/sync/cache';
import { useAccount } from './useAccount';

/** Renders again only when what `select` picks from the cache differs, compared one level deep. */
export function useCached<Value>(select: (cache: Cache) => Value): Value {
  const { cache } = useAccount();
  const subscribe = useCallback((notify: () => void) => cache.on('change', notify), [cache]);
  const selectStable = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectStable(cache));
}
