import type { ConfigContext } from 'expo/config';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_PORTAL_URL',
];

/** Settings are compiled into the bundle, so a wrong one must fail the build and not the installed app. */
export function assertReleaseSettings(settings: Record<string, string | undefined>): void {
  const missingNames = REQUIRED_SETTINGS.filter((name) => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing release settings: ${missingNames.join(', ')}. See frontend/.env.example.`);
  }
  const { EXPO_PUBLIC_PORTAL_URL: portalUrl = '' } = settings;
  if (!portalUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_PORTAL_URL must be an https address, received ${portalUrl}`);
  }
}

/** `config` is the content of app.json. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  assertReleaseSettings(process.env);
  // Expo's template allows cleartext on the local network, which only the development app needs.
  const NSAppTransportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false };
  return { ...config, ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, NSAppTransportSecurity } } };
}
