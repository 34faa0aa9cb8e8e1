import { createMediaUploadOperation, discardMediaOperation } from '@chairday/domain';
import type { MediaSigner } from '../services/presigned-media-store';
import { callOperation } from './call-operation';
import type { FirebaseClient } from './firebase-client';

export function createMediaSigner(firebase: FirebaseClient): MediaSigner {
  return {
    createUpload: (shop_id, kind, byte_count) =>
      callOperation(firebase, createMediaUploadOperation, { shop_id, kind, byte_count }),
    discardUpload: (shop_id, url) => callOperation(firebase, discardMediaOperation, { shop_id, url }),
  };
}
