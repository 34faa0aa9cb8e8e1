import { createContext, useContext } from 'react';
import type { FirebaseClient } from '../api/firebase-client';
import type { FileService } from './file-service';
import type { MediaPicker } from './media-picker';
import type { MediaStore } from './media-store';
import type { PushService } from './push-service';
import type { VideoCompressor } from './video-compressor';

/** Everything outside the app. The entry point chooses the implementations. */
export interface AppServices {
  firebase: FirebaseClient;
  pushService: PushService;
  mediaStore: MediaStore;
  mediaPicker: MediaPicker;
  videoCompressor: VideoCompressor;
  fileService: FileService;
  /** The address of the customers portal, without a trailing slash. */
  portalUrl: string;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
