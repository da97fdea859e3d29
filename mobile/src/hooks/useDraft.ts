import { useStore } from 'zustand';
import { useAccount } from './useAccount';

export function useDraft(chatId: string): string {
  return useStore(useAccount().drafts.store, (drafts) => drafts[chatId] ?? '');
}
