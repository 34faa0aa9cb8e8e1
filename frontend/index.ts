import { createReleaseClient } from './src/api/release-client';
import { deviceFileService } from './src/services/device-file-service';
import { createExpoPushService } from './src/services/expo-push-service';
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
  mediaStore: null,
  mediaPicker: null,
  videoCompressor: null,
});
