import { randomUUID } from 'node:crypto';
import { createMediaUploadOperation } from '@chairday/domain';
import { createPresignedMediaStore } from '@chairday/frontend/src/services/presigned-media-store';
import { AwsClient } from 'aws4fetch';
import { removeShopMedia } from '../../src/media/attachments';
import { openBucket } from '../../src/media/bucket';
import { handleAddStory, handleDeleteStory } from '../../src/media/stories';
import { handleCreateMediaUpload, handleDiscardMedia } from '../../src/media/uploads';
import { handleUpdateShop } from '../../src/shops/update-shop';
import { createHandlerContext, createTestShop } from '../support';
import { getShopsCollection } from '../../src/platform/firestore';

const { MEDIA_TEST_ENDPOINT, MEDIA_TEST_ACCESS_KEY_ID, MEDIA_TEST_SECRET_ACCESS_KEY } = process.env;
const describeWithStore = MEDIA_TEST_ENDPOINT ? describe : describe.skip;

const bucketUrl = `${MEDIA_TEST_ENDPOINT}/test-${randomUUID()}`;
const settings = {
  MEDIA_ENDPOINT: bucketUrl,
  MEDIA_PUBLIC_URL: bucketUrl,
  MEDIA_ACCESS_KEY_ID: MEDIA_TEST_ACCESS_KEY_ID,
  MEDIA_SECRET_ACCESS_KEY: MEDIA_TEST_SECRET_ACCESS_KEY,
};

function sendSignedRequest(url, method = 'GET') {
  const credentials = { accessKeyId: MEDIA_TEST_ACCESS_KEY_ID, secretAccessKey: MEDIA_TEST_SECRET_ACCESS_KEY };
  return new AwsClient({ ...credentials, service: 's3', region: 'us-east-1' }).fetch(url, { method });
}

async function putText(url, contentType, body) {
  return (await fetch(url, { method: 'PUT', headers: { 'content-type': contentType }, body })).status;
}

/** The release adapter on the real handlers. A test file's `uri` is its content. */
function createStore(context) {
  return createPresignedMediaStore(
    {
      createUpload: (_shopId, kind, byte_count) => handleCreateMediaUpload(context, { kind, byte_count }),
      discardUpload: (_shopId, url) => handleDiscardMedia(context, { url }),
    },
    ({ url, contentType, file }) => putText(url, contentType, file.uri),
  );
}

function uploadFile(context, fields = {}) {
  const file = { shopId: context.shop.id, kind: 'photo', uri: 'photo', byteCount: 5, thumbnail: null, ...fields };
  return createStore(context).upload(file, () => undefined, new AbortController().signal);
}

function listKeys(context) {
  return openBucket(settings).listKeys(`shops/${context.shop.id}/`);
}

async function createContext() {
  return { ...createHandlerContext(await createTestShop()), settings };
}

test.each([
  ['photo', 5_000_001],
  ['video', 50_000_001],
])('createMediaUpload accepts no %s of %d bytes', (kind, byte_count) => {
  expect(createMediaUploadOperation.request.safeParse({ kind, byte_count }).success).toBe(false);
});

describeWithStore('against an S3-compatible store', () => {
  let context;
  beforeAll(async () => {
    const { status } = await sendSignedRequest(bucketUrl, 'PUT');
    if (status !== 200) throw new Error(`Creating the bucket failed with status ${status}`);
  });
  beforeEach(async () => {
    context = await createContext();
  });

  test('upload stores a video and its thumbnail at the returned URLs', async () => {
    const { url, thumbUrl } = await uploadFile(context, {
      kind: 'video',
      uri: 'video',
      thumbnail: { uri: 'frame', byteCount: 5 },
    });
    const responses = await Promise.all([sendSignedRequest(url), sendSignedRequest(thumbUrl)]);
    expect(responses.map((response) => response.headers.get('content-type'))).toEqual(['video/mp4', 'image/jpeg']);
    expect(await Promise.all(responses.map((response) => response.text()))).toEqual(['video', 'frame']);
  });

  test('upload fails when the file has another length than the signed one', async () => {
    await expect(uploadFile(context, { uri: 'a longer photo' })).rejects.toMatchObject({ reason: 'upload_failed' });
  });

  test('the store refuses another type than the signed one', async () => {
    const { upload_url } = await handleCreateMediaUpload(context, { kind: 'photo', byte_count: 5 });
    expect(await putText(upload_url, 'text/html', 'photo')).toBe(403);
  });

  test("the store refuses a signed URL for another shop's key", async () => {
    const { upload_url } = await handleCreateMediaUpload(context, { kind: 'photo', byte_count: 5 });
    expect(await putText(upload_url.replace(context.shop.id, 'other-shop'), 'image/jpeg', 'photo')).toBe(403);
  });

  test('remove deletes a file that no document uses', async () => {
    await createStore(context).remove((await uploadFile(context)).url);
    expect(await listKeys(context)).toEqual([]);
  });

  test('remove keeps a file that a story uses', async () => {
    const { url } = await uploadFile(context);
    await handleAddStory(context, { story_id: 'a', kind: 'photo', media_url: url, thumb_url: url });
    await createStore(context).remove(url);
    expect(await listKeys(context)).toHaveLength(1);
  });

  test("deleteStory deletes the story's file and thumbnail", async () => {
    const { url, thumbUrl } = await uploadFile(context, { thumbnail: { uri: 'thumb', byteCount: 5 } });
    await handleAddStory(context, { story_id: 'a', kind: 'photo', media_url: url, thumb_url: thumbUrl });
    await handleDeleteStory(context, { story_id: 'a' });
    expect(await listKeys(context)).toEqual([]);
  });

  test('updateShop deletes a replaced banner', async () => {
    const [former, current] = [await uploadFile(context), await uploadFile(context)];
    const shop = { ...context.shop, banner_url: former.url };
    await getShopsCollection(context.db).doc(shop.id).set(shop);
    await handleUpdateShop({ ...context, shop }, { banner_url: current.url });
    expect(await listKeys(context)).toEqual([current.url.slice(bucketUrl.length + 1)]);
  });

  test("removeShopMedia deletes the shop's files and no others", async () => {
    const otherContext = await createContext();
    await Promise.all([uploadFile(context), uploadFile(context), uploadFile(otherContext)]);
    await removeShopMedia(context, context.shop.id);
    expect([(await listKeys(context)).length, (await listKeys(otherContext)).length]).toEqual([0, 1]);
  });
});
