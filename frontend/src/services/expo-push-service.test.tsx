import * as Notifications from 'expo-notifications';
import { createExpoPushService } from './expo-push-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(() => Promise.resolve({ granted: false, canAskAgain: false })),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: () => Promise.resolve({ type: 'ios', data: 'a1b2' }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

test.each([
  [true, 'ios:a1b2'],
  [false, null],
])('register with granted %s resolves to %s', async (granted, expectedToken) => {
  (Notifications.requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

  expect(await createExpoPushService().register()).toBe(expectedToken);
});

test('getPermission is blocked when the system will not ask again', async () => {
  expect(await createExpoPushService().getPermission()).toBe('blocked');
});

test('onOpen reports and clears the tap that launched the app', () => {
  const content = { title: 'New booking', body: null, data: { appointment_id: 'a1' } };
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue({ notification: { request: { content } } });
  const handler = jest.fn();

  createExpoPushService().onOpen(handler);

  expect(handler.mock.calls).toEqual([[{ title: 'New booking', body: '', data: { appointment_id: 'a1' } }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
