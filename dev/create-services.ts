import type { FirebaseClient } from '@chairday/frontend/src/api/firebase-client';
import { createMediaSigner } from '@chairday/frontend/src/api/media';
import type { AppServices } from '@chairday/frontend/src/services/app-services';
import { deviceFileService } from '@chairday/frontend/src/services/device-file-service';
import { describeDeviceFile, sendDeviceFile } from '@chairday/frontend/src/services/device-files';
import { createExpoMediaPicker } from '@chairday/frontend/src/services/expo-media-picker';
import { Platform } from 'react-native';
import { BrowserFileService } from './BrowserFileService';
import { FakeMediaStore } from './FakeMediaStore';
import { FakePush } from './FakePush';
import { browserVideoCompressor, describeBrowserFile, sendBrowserFile } from './media/browser-media';
import { expoGoVideoCompressor } from './media/expo-go-video-compressor';

export function createDevelopmentServices(firebase: FirebaseClient): AppServices {
  const isBrowser = Platform.OS === 'web';
  return {
    firebase,
    portalUrl: String(process.env.EXPO_PUBLIC_PORTAL_URL),
    pushService: new FakePush(),
    fileService: isBrowser ? new BrowserFileService() : deviceFileService,
    mediaStore: new FakeMediaStore(createMediaSigner(firebase), isBrowser ? sendBrowserFile : sendDeviceFile),
    mediaPicker: createExpoMediaPicker(isBrowser ? describeBrowserFile : describeDeviceFile),
    videoCompressor: isBrowser ? browserVideoCompressor : expoGoVideoCompressor,
  };
}
