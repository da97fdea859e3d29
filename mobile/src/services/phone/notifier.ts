import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { askOnce } from '../askOnce';
import type { DeviceStore, Notifier } from '../services';

const CHANNEL_ID = 'messages';

async function requestPermission(): Promise<void> {
  // Android shows its prompt only once the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync();
}

/** Local notifications only: no push token is ever asked for. */
export function createNotifier(store: DeviceStore): Notifier {
  return {
    askPermission: () => askOnce(store, requestPermission),

    async show({ chatId, title, body }) {
      const { granted } = await Notifications.getPermissionsAsync();
      if (!granted) return;
      await Notifications.scheduleNotificationAsync({
        identifier: chatId,
        content: { title, body },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },

    onTap(handler) {
      const taps = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        handler(notification.request.identifier),
      );
      return () => taps.remove();
    },

    async setBadge(unread) {
      await Notifications.setBadgeCountAsync(unread);
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
