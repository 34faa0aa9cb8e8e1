import type { LocalFile } from '@chairday/frontend/src/services/media-store';
import type { FileSender } from '@chairday/frontend/src/services/presigned-media-store';
import type { VideoCompressor } from '@chairday/frontend/src/services/video-compressor';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function describeBrowserFile(uri: string): Promise<LocalFile> {
  return { uri, byteCount: (await readBlob(uri)).size };
}

export const sendBrowserFile: FileSender = async ({ file, url, contentType, onProgress, signal }) => {
  const body = await readBlob(file.uri);
  const { status } = await fetch(url, { method: 'PUT', headers: { 'content-type': contentType }, body, signal });
  onProgress(1);
  return status;
};

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onseeked = () => resolve(video);
    video.onloadeddata = () => (video.currentTime = 0.01);
    video.onerror = () => reject(new Error('The browser cannot decode the video'));
    video.src = uri;
  });
}

/** Reads the duration and first frame from a video element, and compresses nothing. */
export const browserVideoCompressor: VideoCompressor = {
  getDurationS: async (uri) => (await loadVideo(uri)).duration,
  compressVideo: describeBrowserFile,
  async captureFrame(uri) {
    const video = await loadVideo(uri);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg');
  },
};
