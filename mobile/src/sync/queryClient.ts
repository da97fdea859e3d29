import { QueryClient } from '@tanstack/query-core';

/** Calls fail at once when offline, and a reconnect refetches, so nothing pauses or retries. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}
