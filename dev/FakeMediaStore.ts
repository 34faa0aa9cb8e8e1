import { Refusal } from '@chairday/domain';
import type { MediaFile, MediaStore, ProgressListener, StoredMedia } from '@chairday/frontend/src/services/media-store';
import {
  createPresignedMediaStore,
  type FileSender,
  type MediaSigner,
} from '@chairday/frontend/src/services/presigned-media-store';

const STALLED_FRACTION = 0.4;

/** Keeps uploads in memory, and can fail or stall. The backend issues its URLs, so they can be attached. */
export class FakeMediaStore implements MediaStore {
  behavior: 'succeed' | 'fail' | 'stall' = 'succeed';
  readonly filesByUrl = new Map<string, MediaFile>();
  private readonly store: MediaStore;

  /** `publishFile` copies each file to the local media directory, from which the app and the portal show it. */
  constructor(signer: MediaSigner, publishFile: FileSender = () => Promise.resolve(200)) {
    // The local directory checks no signature, and only its public URL is reachable from a phone.
    const createUpload: MediaSigner['createUpload'] = async (...parameters) => {
      const { url } = await signer.createUpload(...parameters);
      return { url, upload_url: url };
    };
    this.store = createPresignedMediaStore({ ...signer, createUpload }, publishFile);
  }

  async upload(file: MediaFile, onProgress: ProgressListener, signal: AbortSignal): Promise<StoredMedia> {
    if (this.behavior === 'stall') {
      onProgress(STALLED_FRACTION);
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    }
    if (this.behavior !== 'succeed' || signal.aborted) {
      throw new Refusal('upload_failed', `FakeMediaStore.behavior is ${this.behavior}`);
    }
    const stored = await this.store.upload(file, onProgress, signal);
    this.filesByUrl.set(stored.url, file);
    return stored;
  }

  remove(url: string): Promise<void> {
    return this.store.remove(url);
  }
}
