import { assertReleaseSettings } from '@chairday/frontend/app.config';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:0:web:app',
  EXPO_PUBLIC_PORTAL_URL: 'https://book.example.com',
};

test('assertReleaseSettings accepts complete settings', () => {
  expect(() => assertReleaseSettings(SETTINGS)).not.toThrow();
});

test('assertReleaseSettings names a missing setting', () => {
  expect(() => assertReleaseSettings({ ...SETTINGS, EXPO_PUBLIC_FIREBASE_APP_ID: '' })).toThrow(
    'EXPO_PUBLIC_FIREBASE_APP_ID',
  );
});

test('assertReleaseSettings refuses an address that is not https', () => {
  expect(() => assertReleaseSettings({ ...SETTINGS, EXPO_PUBLIC_PORTAL_URL: 'http://example.com' })).toThrow(
    'EXPO_PUBLIC_PORTAL_URL must be an https address',
  );
});
