import { isRefusal } from '@chairday/domain';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../services/app-services';
import type { PickedMedia } from '../services/media-picker';
import type { StoredMedia } from '../services/media-store';
import { uploadMedia, type UploadProgress } from '../services/upload-media';
import { useShop } from './use-shop';

export type UploadState =
  | { status: 'idle' }
  | { status: 'running'; progress: UploadProgress }
  | { status: 'failed'; error: unknown; retry: (() => void) | null };

export interface MediaUpload {
  state: UploadState;
  start: (media: PickedMedia) => void;
  cancel: () => void;
}

interface UploadOptions {
  hasThumbnail: boolean;
  /** When it rejects, a retry calls it again without uploading again. */
  onUploaded: (stored: StoredMedia) => unknown;
}

/** One upload at a time. On unmount it is cancelled, and every uploaded file that no document uses is removed. */
export function useMediaUpload({ hasThumbnail, onUploaded }: UploadOptions): MediaUpload {
  const services = useServices();
  const shopId = useShop().id;
  const [state, setState] = useState<UploadState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  const [uploadedUrls] = useState(() => new Set<string>());

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      // Nobody is left to tell of a failure; a file that remains is removed with the shop.
      for (const url of uploadedUrls) services.mediaStore.remove(url).catch(() => undefined);
    },
    [services, uploadedUrls],
  );

  async function runUpload(media: PickedMedia, alreadyStored: StoredMedia | null): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (next: UploadState): void => (signal.aborted ? undefined : setState(next));
    const onProgress = (progress: UploadProgress): void => updateState({ status: 'running', progress });
    let stored = alreadyStored;
    try {
      onProgress({ phase: 'preparing', fraction: 0 });
      stored ??= await uploadMedia(services, { shopId, media, hasThumbnail, onProgress, signal });
      uploadedUrls.add(stored.url).add(stored.thumbUrl);
      if (!signal.aborted) await onUploaded(stored);
      updateState({ status: 'idle' });
    } catch (error) {
      const isFinal = isRefusal(
        error,
        'video_too_long',
        'video_too_large',
        'media_unreadable',
        'storage_not_configured',
      );
      updateState({ status: 'failed', error, retry: isFinal ? null : () => void runUpload(media, stored) });
    }
  }

  return {
    state,
    start: (media) => void runUpload(media, null),
    cancel: () => {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
