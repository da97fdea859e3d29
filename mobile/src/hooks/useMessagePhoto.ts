import { noop } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { bearer } from '@/services/api';
import { useAccount } from './useAccount';

interface MessagePhoto {
  source: { uri: string; headers: Record<string, string>; cacheKey: string };
  onError: () => void;
}

/** An image's props for a message's photo, which only a member's token loads. */
export function useMessagePhoto(photoUrl: string): MessagePhoto {
  const { services, credentials, api } = useAccount();
  const token = useStore(credentials.tokens, (tokens) => tokens.token);

  return useMemo(
    () => ({
      source: { uri: services.serverUrl + photoUrl, headers: bearer(token), cacheKey: photoUrl },
      // If the token has expired any call renews it, and the new source loads.
      onError: () => void api.me().catch(noop),
    }),
    [services, api, photoUrl, token],
  );
}
