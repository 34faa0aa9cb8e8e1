import { createMediaSigner } from './src/api/media';
import { createReleaseClient } from './src/api/release-client';
import { deviceFileService } from './src/services/device-file-service';
import { describeDeviceFile, sendDeviceFile } from './src/services/device-files';
import { createExpoMediaPicker } from './src/services/expo-media-picker';
import { createExpoPushService } from './src/services/expo-push-service';
import { nativeVideoCompressor } from './src/services/native-video-compressor';
import { createPresignedMediaStore } from './src/services/presigned-media-store';
import { startApp } from './src/start-app';

const firebase = createReleaseClient({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

startApp({
  firebase,
  pushService: createExpoPushService(),
  fileService: deviceFileService,
  portalUrl: String(process.env.EXPO_PUBLIC_PORTAL_URL).replace(/\/+$/, ''),
  mediaStore: createPresignedMediaStore(createMediaSigner(firebase), sendDeviceFile),
  mediaPicker: createExpoMediaPicker(describeDeviceFile),
  videoCompressor: nativeVideoCompressor,
});
