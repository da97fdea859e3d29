import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/query-persist-client-core';
import { noop, throttle } from 'es-toolkit';
import { boundCache } from './boundCache';
import { CACHE_KEY, cachedSchema } from './cache';
import type { Core } from './core';

const SAVE_INTERVAL = 1000;

/** Restores the cache, then keeps the stored copy fresh. */
export async function persistCache(core: Core): Promise<void> {
  const { queryClient, cache, storage, services, events } = core;
  // One per use: a persister's own throttle cannot be flushed, and stalls if the clock is set back.
  const persister = (): Persister => createAsyncStoragePersister({ storage, key: CACHE_KEY });

  // A cache that cannot be read is removed by the persister, and fetched again on connect.
  await persistQueryClientRestore({
    queryClient,
    persister: persister(),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { deserializeData: (data) => cachedSchema.parse(data) } },
  }).catch(noop);

  function saveNow(): void {
    void persistQueryClientSave({
      queryClient,
      persister: persister(),
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey }) => queryKey[0] === CACHE_KEY,
        shouldDehydrateMutation: () => false,
        serializeData: boundCache,
      },
    });
  }

  const save = throttle(saveNow, SAVE_INTERVAL, { edges: ['trailing'] });
  cache.on('change', save);
  events.on('closed', services.visibility.subscribe(save.flush));
}
