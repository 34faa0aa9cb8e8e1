import type { MediaKind } from '@chairday/domain';

export interface LocalFile {
  uri: string;
  byteCount: number;
}

export interface MediaFile extends LocalFile {
  shopId: string;
  kind: MediaKind;
  /** A JPEG. Without one, `thumbUrl` is the file's own URL. */
  thumbnail: LocalFile | null;
}

export interface StoredMedia {
  url: string;
  thumbUrl: string;
}

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface MediaStore {
  upload: (file: MediaFile, onProgress: ProgressListener, signal: AbortSignal) => Promise<StoredMedia>;
  /** Removes an upload that was not saved. A file that a document uses is left as it is. */
  remove: (url: string) => Promise<void>;
}
