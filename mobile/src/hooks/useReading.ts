import { useEffect } from 'react';
import { useAccount } from './useAccount';

/** Marks a chat's messages read while its Conversation is on screen and the app is in front. */
export function useReading(chatId: string, onScreen: boolean): void {
  const { receipts } = useAccount();
  useEffect(() => (onScreen ? receipts.watch(chatId) : undefined), [receipts, chatId, onScreen]);
}
