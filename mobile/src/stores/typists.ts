import { timing } from '@linnet/protocol';
import { union, without } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Link } from '@/services/link';

// Our own timer, not `expiresAt`, so a wrong clock does not matter. It allows for the event's journey.
const SHOWN_FOR = timing.typingLifetime - 250;

/** The uids of those typing, by chat id. */
export type TypistsStore = StoreApi<Record<string, string[]>>;

export function createTypistsStore(link: Link): TypistsStore {
  const store: TypistsStore = createStore(() => ({}));
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function setTyping(chatId: string, uid: string, isTyping: boolean): void {
    const key = `${chatId}/${uid}`;
    clearTimeout(timers.get(key));
    if (isTyping)
      timers.set(
        key,
        setTimeout(() => setTyping(chatId, uid, false), SHOWN_FOR),
      );
    else if (!timers.delete(key)) return;
    const uids = store.getState()[chatId] ?? [];
    store.setState({ [chatId]: isTyping ? union(uids, [uid]) : without(uids, uid) });
  }

  link.on('typing', ({ chatId, uid, expiresAt }) => setTyping(chatId, uid, expiresAt > 0));
  link.on('message:new', ({ chatId, senderId }) => setTyping(chatId, senderId, false));
  return store;
}
