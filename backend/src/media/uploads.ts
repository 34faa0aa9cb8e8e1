import {
  DAY_MS,
  MEDIA_FORMATS,
  Refusal,
  type createMediaUploadOperation,
  type discardMediaOperation,
  type RequestOf,
  type ResponseOf,
} from '@chairday/domain';
import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../platform/dependencies';
import { consumeRateLimits } from '../platform/rate-limit';
import { getRequiredSetting } from '../platform/settings';
import { findOwnKey, getShopKeyPrefix, removeMedia } from './attachments';
import { openBucket } from './bucket';

const MAX_UPLOADS_PER_DAY = 400;

export async function handleCreateMediaUpload(
  context: MemberContext,
  { kind, byte_count }: RequestOf<typeof createMediaUploadOperation>,
): Promise<ResponseOf<typeof createMediaUploadOperation>> {
  const { settings, shop } = context;
  const bucket = openBucket(settings);
  if (bucket === null) throw new Refusal('storage_not_configured', 'The setting MEDIA_ENDPOINT is not set');
  await consumeRateLimits(context, [
    { key: `media-upload:${shop.id}`, maxCount: MAX_UPLOADS_PER_DAY, windowMs: DAY_MS },
  ]);

  const { contentType, extension } = MEDIA_FORMATS[kind];
  const key = `${getShopKeyPrefix(shop.id)}${randomUUID()}.${extension}`;
  return {
    upload_url: await bucket.createUploadUrl(key, contentType, byte_count),
    url: `${getRequiredSetting(settings, 'MEDIA_PUBLIC_URL')}/${key}`,
  };
}

export async function handleDiscardMedia(
  context: MemberContext,
  { url }: RequestOf<typeof discardMediaOperation>,
): Promise<ResponseOf<typeof discardMediaOperation>> {
  if (findOwnKey(context, url) === null)
    throw new Refusal('not_permitted', `url is not a file of shop ${context.shop.id}`);
  await removeMedia(context, [url]);
  return {};
}
