import { noop, omit } from 'es-toolkit';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from './core';

const STORE_FULL = 'Storage is full. What you have not sent will be lost if Linnet closes.';

/** Holds what a person typed: at once in memory, and on the device for the next start. */
export interface Shelf<Value> {
  store: StoreApi<Record<string, Value>>;
  /** Resolves when the write is over. If it failed, the value stays in memory and the person is told. */
  put(id: string, value: Value): Promise<void>;
  remove(id: string): void;
}

/** Each value has an entry of its own, so one that cannot be read is never written over. */
export async function openShelf<Value>(
  { storage, events }: Core,
  name: string,
  schema: z.ZodType<Value>,
): Promise<Shelf<Value>> {
  const prefix = `${name}/`;
  const stored: Record<string, Value> = {};
  const keys = await storage.getAllKeys().catch((): string[] => []);
  await Promise.allSettled(
    keys
      .filter((key) => key.startsWith(prefix))
      .map(async (key) => {
        const json = await storage.getItem(key);
        stored[key.slice(prefix.length)] = schema.parse(JSON.parse(json ?? 'null'));
      }),
  );

  const store = createStore(() => stored);
  events.on('closed', () => store.setState({}, true));
  let isFull = false;

  return {
    store,
    async put(id, value) {
      store.setState({ [id]: value });
      try {
        await storage.setItem(prefix + id, JSON.stringify(value));
        isFull = false;
      } catch {
        if (!isFull) events.emit('problem', STORE_FULL);
        isFull = true;
      }
    },
    remove(id) {
      store.setState((values) => omit(values, [id]), true);
      storage.removeItem(prefix + id).catch(noop);
    },
  };
}
