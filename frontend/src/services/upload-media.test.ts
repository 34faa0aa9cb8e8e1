import { STALL_TIMEOUT_MS, uploadMedia } from './upload-media';

function createServices({ durationS = 10, compressedByteCount = 1000 } = {}) {
  return {
    mediaPicker: {
      pickMedia: jest.fn(),
      resizePhoto: jest.fn(async (uri, edge) => ({ uri: `${uri}@${edge}`, byteCount: 10 })),
    },
    videoCompressor: {
      getDurationS: async () => durationS,
      compressVideo: jest.fn(async () => ({ uri: 'compressed.mp4', byteCount: compressedByteCount })),
      captureFrame: async () => 'frame.jpg',
    },
    mediaStore: { upload: jest.fn().mockResolvedValue({ url: 'url', thumbUrl: 'thumb' }), remove: jest.fn() },
  };
}

function createRequest(kind, signal = new AbortController().signal) {
  return { shopId: 'shop', media: { kind, uri: 'original' }, hasThumbnail: true, onProgress: jest.fn(), signal };
}

function waitForAbort(signal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
}

afterEach(() => jest.useRealTimers());

test('a photo is uploaded at 1600 px with a 480 px thumbnail', async () => {
  const services = createServices();
  await uploadMedia(services, createRequest('photo'));
  expect(services.mediaStore.upload.mock.calls[0][0]).toMatchObject({
    uri: 'original@1600',
    thumbnail: { uri: 'original@1600@480' },
  });
});

test('a video is uploaded compressed, with its first frame as the thumbnail', async () => {
  const services = createServices();
  await uploadMedia(services, createRequest('video'));
  expect(services.mediaStore.upload.mock.calls[0][0]).toMatchObject({
    uri: 'compressed.mp4',
    thumbnail: { uri: 'frame.jpg@480' },
  });
});

test('a video over 60 seconds is refused before it is compressed', async () => {
  const services = createServices({ durationS: 61 });
  await expect(uploadMedia(services, createRequest('video'))).rejects.toMatchObject({ reason: 'video_too_long' });
  expect(services.videoCompressor.compressVideo).not.toHaveBeenCalled();
});

test('a video over 50 MB after compression is refused', async () => {
  const upload = uploadMedia(createServices({ compressedByteCount: 50_000_001 }), createRequest('video'));
  await expect(upload).rejects.toMatchObject({ reason: 'video_too_large' });
});

test('a file that cannot be decoded is refused as media_unreadable', async () => {
  const services = createServices();
  services.mediaPicker.resizePhoto.mockRejectedValue(new Error('Unsupported format'));
  await expect(uploadMedia(services, createRequest('photo'))).rejects.toMatchObject({ reason: 'media_unreadable' });
});

test('an upload without progress for STALL_TIMEOUT_MS is refused as upload_stalled', async () => {
  jest.useFakeTimers();
  const services = createServices();
  services.mediaStore.upload.mockImplementation((_file, _onProgress, signal) => waitForAbort(signal));
  const outcome = uploadMedia(services, createRequest('photo')).catch((error) => error.reason);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  expect(await outcome).toBe('upload_stalled');
});

test('progress restarts the stall timeout', async () => {
  jest.useFakeTimers();
  const services = createServices();
  services.mediaStore.upload.mockImplementation((_file, onProgress, signal) => {
    setTimeout(() => onProgress(0.5), STALL_TIMEOUT_MS - 1);
    return waitForAbort(signal);
  });
  void uploadMedia(services, createRequest('photo')).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + 1000);
  expect(services.mediaStore.upload.mock.calls[0][2].aborted).toBe(false);
});
