import { createSignal } from '../createSignal';
import type { Signal } from '../services';

/** Not through NetInfo, which in Chrome does not listen to these two events. */
export function watchNetwork(): Signal<boolean> {
  const hasNetwork = createSignal(navigator.onLine);
  window.addEventListener('online', () => hasNetwork.set(true));
  window.addEventListener('offline', () => hasNetwork.set(false));
  return hasNetwork;
}
