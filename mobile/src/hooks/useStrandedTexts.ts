import { directPeerId } from '@linnet/protocol';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { itemsIn } from '@/sync/outboxItem';
import { useAccount } from './useAccount';
import { useCached } from './useCached';

interface Stranded {
  texts: string[];
  discard: () => void;
}

/** What was written for a group that this person is no longer in, and so cannot open. */
export function useStrandedTexts(): Stranded | null {
  const { uid, outbox, drafts } = useAccount();
  const unsentIn = useStore(
    outbox.store,
    useShallow((items) =>
      Object.values(items).flatMap(({ chatId, state }) => (state === 'failed' ? chatId : [])),
    ),
  );
  const draftedIn = useStore(drafts.store, useShallow(Object.keys));
  const chatId = useCached((cache) =>
    [...unsentIn, ...draftedIn].find(
      (id) => cache.chats() && !cache.chat(id) && !directPeerId(id, uid),
    ),
  );
  if (chatId === undefined) return null;

  const items = itemsIn(outbox.store.getState(), chatId);
  const draft = drafts.store.getState()[chatId] ?? '';
  return {
    texts: [...items.map(({ text }) => text), draft].filter(Boolean),
    discard() {
      items.forEach(({ messageId }) => outbox.discard(messageId));
      drafts.set(chatId, '');
    },
  };
}
