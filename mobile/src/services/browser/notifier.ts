import { attempt } from 'es-toolkit';
import { askOnce } from '../askOnce';
import type { ChatAlert, DeviceStore, Notifier } from '../services';

export function createNotifier(store: DeviceStore): Notifier {
  const appName = document.title;
  const shown = new Map<string, Notification>();
  const tapHandlers = new Set<(chatId: string) => void>();

  function show({ chatId, title, body }: ChatAlert): void {
    if (Notification.permission !== 'granted') return;
    // Replacing by `tag` would be silent.
    shown.get(chatId)?.close();
    const notification = new Notification(title, { body, icon: '/favicon.ico' });
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapHandlers.forEach((handler) => handler(chatId));
    };
    shown.set(chatId, notification);
  }

  return {
    async askPermission() {
      if ('Notification' in window) await askOnce(store, () => Notification.requestPermission());
    },

    show(alert) {
      // Browsers on phones either lack `Notification` or refuse to construct one.
      attempt(() => show(alert));
      return Promise.resolve();
    },

    onTap(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },

    setBadge(unread) {
      document.title = unread > 0 ? `(${unread}) ${appName}` : appName;
      return Promise.resolve();
    },

    dismissAll() {
      shown.forEach((notification) => notification.close());
      shown.clear();
      return Promise.resolve();
    },
  };
}
