import { FakeMediaStore } from '@chairday/dev/FakeMediaStore';
import { randomUUID } from 'node:crypto';
import type { TestShop } from '@chairday/backend/test/support';

/** A URL that the backend accepts as one of the shop's files. */
function createMediaUrl({ settings, shop }: TestShop, extension = 'jpg'): string {
  return `${settings.MEDIA_PUBLIC_URL}/shops/${shop.id}/${randomUUID()}.${extension}`;
}

/** Stand-ins for a phone whose library returns `pickResult`. */
export function createStoryServices(testShop: TestShop, pickResult, { videoDurationS = 10 } = {}) {
  const signer = {
    createUpload: async (_shopId, kind) => ({
      upload_url: '',
      url: createMediaUrl(testShop, kind === 'video' ? 'mp4' : 'jpg'),
    }),
    discardUpload: async () => undefined,
  };
  return {
    mediaStore: new FakeMediaStore(signer),
    mediaPicker: { pickMedia: async () => pickResult, resizePhoto: async (uri) => ({ uri, byteCount: 1000 }) },
    videoCompressor: {
      getDurationS: async () => videoDurationS,
      compressVideo: async (uri) => ({ uri, byteCount: 1000 }),
      captureFrame: async () => 'file:///frame.jpg',
    },
  };
}
