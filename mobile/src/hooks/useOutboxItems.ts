import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { itemsIn, type OutboxItem } from '@/sync/outboxItem';
import { useAccount } from './useAccount';

/** A chat's pending and failed messages, in the order written. */
export function useOutboxItems(chatId: string): OutboxItem[] {
  return useStore(
    useAccount().outbox.store,
    useShallow((items) => itemsIn(items, chatId)),
  );
}
