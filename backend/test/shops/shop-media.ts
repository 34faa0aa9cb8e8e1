import { handleCreateMediaUpload } from '../../src/media/uploads';
import type { MemberContext } from '../../src/platform/dependencies';

/** Stores a one-byte photo for the shop, and resolves to its address. */
export async function uploadTestPhoto(context: MemberContext): Promise<string> {
  const { upload_url, url } = await handleCreateMediaUpload(context, { kind: 'photo', byte_count: 1 });
  await fetch(upload_url, { method: 'PUT', headers: { 'content-type': 'image/jpeg' }, body: 'x' });
  return url;
}

export async function isStored(url: string): Promise<boolean> {
  return (await fetch(url, { method: 'HEAD' })).ok;
}
