import type { FirebaseClient } from '@chairday/frontend/src/api/firebase-client';
import type { AppServices } from '@chairday/frontend/src/services/app-services';
import { deviceFileService } from '@chairday/frontend/src/services/device-file-service';
import { Platform } from 'react-native';
import { BrowserFileService } from './BrowserFileService';
import { FakePush } from './FakePush';

export function createDevelopmentServices(firebase: FirebaseClient): AppServices {
  return {
    firebase,
    pushService: new FakePush(),
    fileService: Platform.OS === 'web' ? new BrowserFileService() : deviceFileService,
    mediaStore: null,
    mediaPicker: null,
    videoCompressor: null,
  };
}
