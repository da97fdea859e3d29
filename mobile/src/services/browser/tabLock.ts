import { noop, once } from 'es-toolkit';
import { createSignal } from '../createSignal';
import type { Signal } from '../services';

type Holder = 'unknown' | 'thisTab' | 'anotherTab';

interface TabLock extends Signal<Holder> {
  takeOver(): void;
}

/** Tabs share one store, and two writing the same outbox could lose a message, so only one runs. */
export const claimTabLock = once((): TabLock => {
  const holder = createSignal<Holder>('unknown');

  function request(options: LockOptions): void {
    navigator.locks
      .request('linnet', options, async (lock) => {
        holder.set(lock ? 'thisTab' : 'anotherTab');
        if (lock) await new Promise(noop);
      })
      // Another tab took over. Reloading is the sure way to stop every timer, socket and write.
      .catch((error: Error) => {
        if (error.name !== 'AbortError') throw error;
        location.reload();
      });
  }

  request({ ifAvailable: true });
  // A second steal would take the lock from this same tab.
  return { ...holder, takeOver: once(() => request({ steal: true })) };
});
