import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './useAccount';

/** The uids of those who are typing in a chat. */
export function useTypists(chatId: string): string[] {
  return useStore(
    useAccount().typists,
    useShallow((typists) => typists[chatId] ?? []),
  );
}
