import type { DeviceStore } from '@/services/services';
import { CACHE_KEY } from './cache';
import { createLanes } from './lanes';

/** Raise it, and migrate the outbox and drafts, when anything stored changes shape. */
export const STORAGE_VERSION = 1;

/** One person's part of the device's store. */
export interface Storage extends DeviceStore {
  /** From now on writes are dropped, so nothing that is still in flight outlives a wipe. */
  close(): void;
  /** Removes every entry, or those whose key starts with `prefix`. */
  wipe(prefix?: string): Promise<void>;
}

export function createStorage(store: DeviceStore, uid: string): Storage {
  const root = `linnet/${uid}/v${STORAGE_VERSION}/`;
  const lanes = createLanes();
  let isOpen = true;

  async function write(key: string, change: () => Promise<void>): Promise<void> {
    if (isOpen) await lanes.run(key, change);
  }

  async function getAllKeys(): Promise<string[]> {
    const keys = await store.getAllKeys();
    return keys.filter((key) => key.startsWith(root)).map((key) => key.slice(root.length));
  }

  return {
    getAllKeys,
    getItem: (key) => store.getItem(root + key),
    setItem: (key, value) =>
      write(key, () =>
        store.setItem(root + key, value).catch(async () => {
          // The store is full. The cache can be fetched again, so it makes room.
          await store.removeItem(root + CACHE_KEY);
          await store.setItem(root + key, value);
        }),
      ),
    removeItem: (key) => write(key, () => store.removeItem(root + key)),
    close() {
      isOpen = false;
    },
    wipe: (prefix = '') =>
      lanes.runAcrossAll(async () => {
        const keys = (await getAllKeys()).filter((key) => key.startsWith(prefix));
        await Promise.all(keys.map((key) => store.removeItem(root + key)));
      }),
  };
}
