import { useEffect, useState } from 'react';
import { navigationRef } from '@/navigation/navigationRef';
import type { ChatAlert } from '@/services/services';
import { alertOf } from '@/wording/alert';
import { useAccount } from './useAccount';
import { useAccountEvent } from './useAccountEvent';
import { useOpenChat } from './useOpenChat';
import { useServices } from './useServices';

const BANNER_MS = 5000;

interface MessageAlerts {
  banner: ChatAlert | null;
  dismiss: () => void;
}

/** Tells of a new message: by a banner while the app is in front, and else through the system. */
export function useMessageAlerts(): MessageAlerts {
  const { notifier, visibility } = useServices();
  const { uid, cache } = useAccount();
  const openChat = useOpenChat();
  const [banner, setBanner] = useState<ChatAlert | null>(null);

  useAccountEvent('incoming', (message) => {
    const cast = { myUid: uid, users: { [message.senderId]: cache.user(message.senderId) } };
    const alert = alertOf(message, cache.chat(message.chatId), cast);
    if (visibility.current() !== 'foreground') void notifier.show(alert);
    else if (navigationRef.getCurrentRoute()?.name !== 'Chats') setBanner(alert);
  });

  useEffect(() => notifier.onTap(openChat), [notifier, openChat]);

  useEffect(() => {
    if (!banner) return;
    const timer = setTimeout(() => setBanner(null), BANNER_MS);
    const stopListening = navigationRef.addListener('state', () => setBanner(null));
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [banner]);

  return { banner, dismiss: () => setBanner(null) };
}
