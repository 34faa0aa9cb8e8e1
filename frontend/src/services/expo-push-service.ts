import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18next } from '../i18n';
import type { PushHandler, PushMessage, PushService } from './push-service';

/** The gateway names this channel in its Android messages. */
const ANDROID_CHANNEL_ID = 'bookings';

function toPushMessage({ request: { content } }: Notifications.Notification): PushMessage {
  return { title: content.title ?? '', body: content.body ?? '', data: content.data ?? {} };
}

async function registerDevice(): Promise<string | null> {
  // Android 13 shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18next.t('notifications.push.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const current = await Notifications.getPermissionsAsync();
  const { granted } = current.granted ? current : await Notifications.requestPermissionsAsync();
  if (!granted) return null;
  const token = await Notifications.getDevicePushTokenAsync();
  return `${token.type}:${String(token.data)}`;
}

function subscribeToTaps(handler: PushHandler): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    handler(toPushMessage(notification));
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createExpoPushService(): PushService {
  // Without a handler, a message that arrives while the app is open is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'askable' : 'blocked';
    },
    register: registerDevice,
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((item) => handler(toPushMessage(item)));
      return () => subscription.remove();
    },
    onOpen: subscribeToTaps,
  };
}
