import { useSyncExternalStore } from 'react';

const TICK_MS = 30_000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

function latestTick(): number {
  return Math.floor(Date.now() / TICK_MS) * TICK_MS;
}

/** The time to the half minute, for wording such as "Yesterday" that goes stale on screen. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, latestTick);
}
