import { File } from 'expo-file-system';
import type { LocalFile } from './media-store';
import type { FileSender } from './presigned-media-store';

export function describeDeviceFile(uri: string): Promise<LocalFile> {
  return Promise.resolve({ uri, byteCount: new File(uri).size });
}

/** Streams the file from disk, so a video is never held in memory. */
export const sendDeviceFile: FileSender = async ({ file, url, contentType, onProgress, signal }) => {
  const { status } = await new File(file.uri).upload(url, {
    httpMethod: 'PUT',
    headers: { 'Content-Type': contentType },
    onProgress: ({ bytesSent }) => onProgress(bytesSent / file.byteCount),
    signal,
  });
  return status;
};
