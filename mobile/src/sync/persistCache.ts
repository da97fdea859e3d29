import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/query-persist-client-core';
import { isEqual, noop } from 'es-toolkit';
import { boundCache } from './boundCache';
import { CACHE_KEY, cachedSchema, type Cached } from './cache';
import type { Core } from './core';

const SAVE_INTERVAL = 1000;
/** A save holds the screen up in proportion to its size, so a large cache is saved less often. */
const INTERVAL_PER_CHAT = 15;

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

  const read = (): Cached | undefined => queryClient.getQueryData([CACHE_KEY]);
  let saved = read();
  let due: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    clearTimeout(due);
    due = undefined;
    const cached = read();
    const kept = cached && boundCache(cached);
    // Loading an older page, for one, changes nothing that is kept.
    if (isEqual(kept, saved)) return;
    saved = kept;
    void persistQueryClientSave({
      queryClient,
      persister: persister(),
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey }) => queryKey[0] === CACHE_KEY,
        shouldDehydrateMutation: () => false,
        serializeData: () => kept,
      },
    });
  }

  cache.on('change', () => {
    const chats = saved?.chats?.length ?? 0;
    due ??= setTimeout(save, Math.max(SAVE_INTERVAL, chats * INTERVAL_PER_CHAT));
  });
  events.on('closed', services.visibility.subscribe(save));
}
