import { useStore } from 'zustand';
import { useAccount } from './useAccount';

/** From 0 to 1 while the message's photo is on its way up. */
export function useUploadProgress(messageId: string): number | undefined {
  return useStore(useAccount().outbox.uploads, (uploads) => uploads[messageId]);
}
