import { MEDIA_FORMATS, Refusal, type MediaKind } from '@chairday/domain';
import type { LocalFile, MediaStore, ProgressListener } from './media-store';

export interface MediaSigner {
  createUpload: (shopId: string, kind: MediaKind, byteCount: number) => Promise<{ upload_url: string; url: string }>;
  discardUpload: (shopId: string, url: string) => Promise<unknown>;
}

export interface PutRequest {
  file: LocalFile;
  url: string;
  contentType: string;
  onProgress: ProgressListener;
  signal: AbortSignal;
}

/** Sends the file as the body of a PUT request, and resolves to the response's status. */
export type FileSender = (request: PutRequest) => Promise<number>;

/** Uploads straight to an S3-compatible store, at URLs that the backend signs. */
export function createPresignedMediaStore(signer: MediaSigner, sendFile: FileSender): MediaStore {
  async function remove(url: string): Promise<void> {
    // A file's URL ends with `shops/{shopId}/{fileName}`.
    await signer.discardUpload(url.split('/').at(-2) ?? '', url);
  }

  return {
    remove,
    async upload(file, onProgress, signal) {
      async function putFile(part: LocalFile, kind: MediaKind, onPartProgress: ProgressListener): Promise<string> {
        const { upload_url, url } = await signer.createUpload(file.shopId, kind, part.byteCount);
        const { contentType } = MEDIA_FORMATS[kind];
        const status = await sendFile({
          file: part,
          url: upload_url,
          contentType,
          onProgress: onPartProgress,
          signal,
        }).catch((error: unknown) => {
          throw new Refusal('upload_failed', `The PUT request failed: ${String(error)}`);
        });
        if (status < 200 || status > 299)
          throw new Refusal('upload_failed', `The store answered with status ${status}`);
        return url;
      }

      const thumbUrl = file.thumbnail && (await putFile(file.thumbnail, 'photo', () => onProgress(0)));
      try {
        const url = await putFile(file, file.kind, onProgress);
        return { url, thumbUrl: thumbUrl ?? url };
      } catch (error) {
        // The upload's error is the one to report; a thumbnail that remains is removed with the shop.
        if (thumbUrl !== null) void remove(thumbUrl).catch(() => undefined);
        throw error;
      }
    },
  };
}
