import type { ExpoConfig } from 'expo/config';
import { expo as releaseConfig } from '../frontend/app.json';

// The same app as the release, with the browser preview added. Asset paths are relative to the Expo project.
const sharedConfig = JSON.parse(
  JSON.stringify(releaseConfig).replaceAll('./assets/', '../frontend/assets/'),
) as ExpoConfig;

const config: ExpoConfig = {
  ...sharedConfig,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../frontend/assets/icon.png' },
};

export default config;
