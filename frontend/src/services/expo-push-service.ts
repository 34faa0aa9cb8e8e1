import * as Notifications from 'expo-notifications';
import type { PushService } from './push-service';

export function createExpoPushService(): PushService {
  return {
    async register() {
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
    },
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener(({ request: { content } }) =>
        handler({ title: content.title ?? '', body: content.body ?? '', data: content.data ?? {} }),
      );
      return () => subscription.remove();
    },
  };
}
