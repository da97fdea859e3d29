import { useEffect } from 'react';
import { useServices } from './useServices';
import { useUnreadTotal } from './useUnreadTotal';

/** Keeps the unread total on the app's icon, or in the tab's title, until sign-out. */
export function useUnreadBadge(): void {
  const { notifier } = useServices();
  const unread = useUnreadTotal();

  useEffect(() => void notifier.setBadge(unread), [notifier, unread]);
  useEffect(() => () => void notifier.setBadge(0), [notifier]);
}
