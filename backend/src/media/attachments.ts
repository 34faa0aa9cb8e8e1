import { MEDIA_FORMATS, Refusal, type MediaKind } from '@chairday/domain';
import { logger } from 'firebase-functions/logger';
import type { Dependencies, ShopContext } from '../platform/dependencies';
import { getShopCollection, getShopsCollection } from '../platform/firestore';
import { openBucket } from './bucket';

const FILE_NAME_PATTERN = /^[0-9a-f-]{36}\.(jpg|mp4)$/;

export function getShopKeyPrefix(shopId: string): string {
  return `shops/${shopId}/`;
}

/** The object key of `url`, or null when it is not a file of this shop. */
export function findOwnKey({ settings, shop }: ShopContext, url: string): string | null {
  if (settings.MEDIA_PUBLIC_URL === undefined) return null;
  const urlPrefix = `${settings.MEDIA_PUBLIC_URL}/${getShopKeyPrefix(shop.id)}`;
  const fileName = url.slice(urlPrefix.length);
  return url.startsWith(urlPrefix) && FILE_NAME_PATTERN.test(fileName) ? getShopKeyPrefix(shop.id) + fileName : null;
}

/** Call it before storing `url` in a document. Null passes. */
export function assertOwnMedia(context: ShopContext, url: string | null, kind: MediaKind = 'photo'): void {
  if (url === null || findOwnKey(context, url)?.endsWith(`.${MEDIA_FORMATS[kind].extension}`)) return;
  throw new Refusal('not_permitted', `The URL is not a ${kind} that shop ${context.shop.id} uploaded`);
}

async function isAttached(context: ShopContext, url: string): Promise<boolean> {
  const stories = getShopCollection(context, 'story_items');
  const queries = [
    stories.where('media_url', '==', url),
    stories.where('thumb_url', '==', url),
    getShopCollection(context, 'workers').where('photo_url', '==', url),
  ];
  const [shop, ...matches] = await Promise.all([
    getShopsCollection(context.db).doc(context.shop.id).get(),
    ...queries.map((query) => query.limit(1).get()),
  ]);
  return shop.data()?.banner_url === url || matches.some((snapshot) => !snapshot.empty);
}

/**
 * Removes those of `urls` that are this shop's and that no document uses. Call it after the commit that detached them.
 * A failure is logged, not thrown: the change stands, and deleting the shop removes whatever remains.
 */
export async function removeMedia(context: ShopContext, urls: readonly (string | null)[]): Promise<void> {
  const removals = [...new Set(urls)].map(async (url) => {
    const key = url === null ? null : findOwnKey(context, url);
    if (url === null || key === null || (await isAttached(context, url))) return;
    await openBucket(context.settings)
      ?.deleteObject(key)
      .catch((error: unknown) => logger.error(`The media file ${key} was not removed`, error));
  });
  await Promise.all(removals);
}

/** Removes every file of the shop. It throws on a failure, and can be repeated. */
export async function removeShopMedia({ settings }: Pick<Dependencies, 'settings'>, shopId: string): Promise<void> {
  const bucket = openBucket(settings);
  if (bucket === null) return;
  const prefix = getShopKeyPrefix(shopId);
  for (let keys = await bucket.listKeys(prefix); keys.length > 0; keys = await bucket.listKeys(prefix)) {
    await Promise.all(keys.map((key) => bucket.deleteObject(key)));
  }
}
