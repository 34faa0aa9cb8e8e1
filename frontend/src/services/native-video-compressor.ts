// react-native-compressor throws on import without its native module, so only the release entry imports this file.
import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';
import { describeDeviceFile } from './device-files';
import type { VideoCompressor } from './video-compressor';

const MAX_VIDEO_EDGE_PX = 1280;

/** On iOS the library returns some paths without a scheme. */
function toFileUri(path: string): string {
  return path.startsWith('/') ? `file://${path}` : path;
}

export const nativeVideoCompressor: VideoCompressor = {
  getDurationS: async (uri) => (await getVideoMetaData(uri)).duration,
  captureFrame: async (uri) => toFileUri((await createVideoThumbnail(uri)).path),

  async compressVideo(uri, onProgress, signal) {
    const options = {
      maxSize: MAX_VIDEO_EDGE_PX,
      getCancellationId: (id: string) => signal.addEventListener('abort', () => Video.cancelCompression(id)),
    };
    return describeDeviceFile(toFileUri(await Video.compress(uri, options, onProgress)));
  },
};
