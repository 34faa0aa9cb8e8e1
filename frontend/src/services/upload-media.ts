import { isVideoTooLong, MAX_PHOTO_EDGE_PX, MEDIA_FORMATS, Refusal, THUMBNAIL_EDGE_PX } from '@chairday/domain';
import type { MediaPicker, PickedMedia } from './media-picker';
import type { MediaFile, MediaStore, ProgressListener, StoredMedia } from './media-store';
import type { VideoCompressor } from './video-compressor';

export const STALL_TIMEOUT_MS = 30_000;

interface MediaServices {
  mediaPicker: MediaPicker;
  mediaStore: MediaStore;
  videoCompressor: VideoCompressor;
}

export interface UploadProgress {
  phase: 'preparing' | 'uploading';
  fraction: number;
}

interface UploadRequest {
  shopId: string;
  media: PickedMedia;
  hasThumbnail: boolean;
  onProgress: (progress: UploadProgress) => void;
  signal: AbortSignal;
}

async function prepareFile(
  { mediaPicker, videoCompressor }: MediaServices,
  request: UploadRequest,
): Promise<MediaFile> {
  const {
    shopId,
    media: { kind, uri },
  } = request;
  if (kind === 'photo') {
    const photo = await mediaPicker.resizePhoto(uri, MAX_PHOTO_EDGE_PX);
    const thumbnail = request.hasThumbnail ? await mediaPicker.resizePhoto(photo.uri, THUMBNAIL_EDGE_PX) : null;
    return { ...photo, shopId, kind, thumbnail };
  }

  const durationS = await videoCompressor.getDurationS(uri);
  if (isVideoTooLong(durationS)) throw new Refusal('video_too_long', `The video lasts ${durationS} s`);
  const reportProgress: ProgressListener = (fraction) => request.onProgress({ phase: 'preparing', fraction });
  const video = await videoCompressor.compressVideo(uri, reportProgress, request.signal);
  if (video.byteCount > MEDIA_FORMATS.video.maxByteCount) {
    throw new Refusal('video_too_large', `The compressed video has ${video.byteCount} bytes`);
  }
  const thumbnail = await mediaPicker.resizePhoto(await videoCompressor.captureFrame(video.uri), THUMBNAIL_EDGE_PX);
  return { ...video, shopId, kind, thumbnail };
}

/** Aborts the upload when it reports no progress for `STALL_TIMEOUT_MS`. */
async function uploadUnlessStalled(
  mediaStore: MediaStore,
  file: MediaFile,
  request: UploadRequest,
): Promise<StoredMedia> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  request.signal.addEventListener('abort', abortUpload);
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function reportProgress(fraction: number): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
    request.onProgress({ phase: 'uploading', fraction });
  }

  try {
    reportProgress(0);
    return await mediaStore.upload(file, reportProgress, controller.signal);
  } catch (error) {
    const hasStalled = controller.signal.aborted && !request.signal.aborted;
    throw hasStalled ? new Refusal('upload_stalled', `The upload made no progress for ${STALL_TIMEOUT_MS} ms`) : error;
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Resizes or compresses picked media, checks its limits and uploads it. */
export async function uploadMedia(services: MediaServices, request: UploadRequest): Promise<StoredMedia> {
  const file = await prepareFile(services, request).catch((error: unknown) => {
    throw error instanceof Refusal
      ? error
      : new Refusal('media_unreadable', `Preparing the file failed: ${String(error)}`);
  });
  if (request.signal.aborted) throw new Refusal('upload_failed', 'The upload was cancelled before it started');
  return uploadUnlessStalled(services.mediaStore, file, request);
}
