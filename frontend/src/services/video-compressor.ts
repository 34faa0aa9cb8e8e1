import type { LocalFile, ProgressListener } from './media-store';

export interface VideoCompressor {
  getDurationS: (uri: string) => Promise<number>;
  /** Resolves to an MP4 file. */
  compressVideo: (uri: string, onProgress: ProgressListener, signal: AbortSignal) => Promise<LocalFile>;
  /** Resolves to the URI of a picture of the first frame. */
  captureFrame: (uri: string) => Promise<string>;
}
