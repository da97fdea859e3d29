import { useEffect } from 'react';
import { useServices } from './useServices';
import { useUnreadTotal } from './useUnreadTotal';

/** Keeps the unread total on the app's icon, or in the tab's title, until sign-out. */
export function useUnreadBadge(): void {
  const { notifier } = useServices();
  const unread = useUnreadTotal();

  useEffect(() => {
    void notifier.setBadge(unread);
    // Once all is read, here or on another device, the notifications are stale.
    if (unread === 0) void notifier.dismissAll();
  }, [notifier, unread]);

  useEffect(() => () => void notifier.setBadge(0), [notifier]);
}
