import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Core } from './core';
import { openShelf } from './shelf';

export interface Drafts {
  /** By chat id. */
  store: StoreApi<Record<string, string>>;
  set(chatId: string, text: string): void;
  count(): number;
}

export async function openDrafts(core: Core): Promise<Drafts> {
  const shelf = await openShelf(core, 'drafts', z.string());
  return {
    store: shelf.store,
    set(chatId, text) {
      if (text === '') shelf.remove(chatId);
      else void shelf.put(chatId, text);
    },
    count: () => Object.keys(shelf.store.getState()).length,
  };
}
