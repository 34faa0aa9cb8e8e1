import { assertDeploymentSettings } from '@chairday/backend/scripts/deployment-settings';

const SETTINGS = { MAIL_FROM: 'hello@example.com', PORTAL_URL: 'https://book.example.com' };

test('assertDeploymentSettings accepts a deployment without a gateway or a media store', () => {
  expect(() => assertDeploymentSettings(SETTINGS)).not.toThrow();
});

test('assertDeploymentSettings names a missing setting', () => {
  expect(() => assertDeploymentSettings({ ...SETTINGS, MAIL_FROM: '' })).toThrow(
    'Missing deployment settings: MAIL_FROM.',
  );
});

test('assertDeploymentSettings names what a partly configured media store lacks', () => {
  expect(() => assertDeploymentSettings({ ...SETTINGS, MEDIA_ENDPOINT: 'https://s3.example.com/media' })).toThrow(
    'MEDIA_PUBLIC_URL, MEDIA_ACCESS_KEY_ID',
  );
});

test('assertDeploymentSettings refuses an address that is not https, on loopback too', () => {
  expect(() => assertDeploymentSettings({ ...SETTINGS, GATEWAY_URL: 'http://127.0.0.1:8025/gateway' })).toThrow(
    'GATEWAY_URL must be an https address',
  );
});
