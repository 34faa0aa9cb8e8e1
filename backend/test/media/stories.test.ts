import { randomUUID } from 'node:crypto';
import { MAX_STORY_COUNT } from '@chairday/domain';
import { handleAddStory, handleDeleteStory, handleReorderStories } from '../../src/media/stories';
import { handleCreateMediaUpload, handleDiscardMedia } from '../../src/media/uploads';
import { createHandlerContext, createTestShop, listDocuments, writeTestDocument } from '../support';

function createFileUrl(context, extension = 'jpg') {
  return `${context.settings.MEDIA_PUBLIC_URL}/shops/${context.shop.id}/${randomUUID()}.${extension}`;
}

function addPhoto(context, story_id, media_url = createFileUrl(context)) {
  return handleAddStory(context, { story_id, kind: 'photo', media_url, thumb_url: createFileUrl(context) });
}

async function listStoryIds(context) {
  const stories = await listDocuments(context, 'story_items');
  return stories.sort((first, second) => first.sort - second.sort).map((story) => story.id);
}

let context;
beforeEach(async () => {
  context = createHandlerContext(await createTestShop());
});

test('addStory puts the new story first', async () => {
  await addPhoto(context, 'a');
  await addPhoto(context, 'b');
  expect(await listStoryIds(context)).toEqual(['b', 'a']);
});

test('addStory stores a repeated request once', async () => {
  const story = await addPhoto(context, 'a');
  expect(await addPhoto(context, 'a')).toEqual(story);
});

test('addStory refuses a story past the limit', async () => {
  const story = await addPhoto(context, 'first');
  const ids = Array.from({ length: MAX_STORY_COUNT - 1 }, (_, index) => `story-${index}`);
  await Promise.all(ids.map((id) => writeTestDocument(context, 'story_items', { ...story, id })));
  await expect(addPhoto(context, 'last')).rejects.toMatchObject({ reason: 'limit_reached' });
});

test.each([
  ['another shop', (url) => url.replace(context.shop.id, 'other-shop')],
  ['another host', () => 'https://example.com/photo.jpg'],
  ['a path that leaves the shop', (url) => url.replace(/[^/]+$/, `../other-shop/${randomUUID()}.jpg`)],
  ['a video, for a photo story', () => createFileUrl(context, 'mp4')],
])('addStory refuses a URL of %s', async (_description, changeUrl) => {
  await expect(addPhoto(context, 'a', changeUrl(createFileUrl(context)))).rejects.toMatchObject({
    reason: 'not_permitted',
  });
});

test('reorderStories stores the given order', async () => {
  for (const id of ['c', 'b', 'a']) await addPhoto(context, id);
  await handleReorderStories(context, { story_ids: ['c', 'a', 'b'] });
  expect(await listStoryIds(context)).toEqual(['c', 'a', 'b']);
});

test('reorderStories keeps a story that the list lacks in front, and ignores an unknown id', async () => {
  for (const id of ['b', 'a', 'new']) await addPhoto(context, id);
  await handleReorderStories(context, { story_ids: ['b', 'deleted', 'a'] });
  expect(await listStoryIds(context)).toEqual(['new', 'b', 'a']);
});

test('deleteStory can be repeated', async () => {
  await addPhoto(context, 'a');
  await handleDeleteStory(context, { story_id: 'a' });
  await handleDeleteStory(context, { story_id: 'a' });
  expect(await listStoryIds(context)).toEqual([]);
});

test("discardMedia refuses another shop's file", async () => {
  const url = createFileUrl({ ...context, shop: { id: 'other-shop' } });
  await expect(handleDiscardMedia(context, { url })).rejects.toMatchObject({ reason: 'not_permitted' });
});

test('createMediaUpload refuses when no store is configured', async () => {
  const upload = handleCreateMediaUpload({ ...context, settings: {} }, { kind: 'photo', byte_count: 10 });
  await expect(upload).rejects.toMatchObject({ reason: 'storage_not_configured' });
});
