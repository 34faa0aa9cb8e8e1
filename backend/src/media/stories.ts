import {
  MAX_STORY_COUNT,
  orderStories,
  Refusal,
  type addStoryOperation,
  type deleteStoryOperation,
  type reorderStoriesOperation,
  type RequestOf,
  type ResponseOf,
  type StoryItem,
} from '@chairday/domain';
import type { MemberContext } from '../platform/dependencies';
import { getShopCollection, listData } from '../platform/firestore';
import { assertOwnMedia, removeMedia } from './attachments';

/** The new story becomes the first. */
export async function handleAddStory(
  context: MemberContext,
  { story_id, kind, media_url, thumb_url }: RequestOf<typeof addStoryOperation>,
): Promise<StoryItem> {
  assertOwnMedia(context, media_url, kind);
  assertOwnMedia(context, thumb_url);
  const collection = getShopCollection(context, 'story_items');

  return context.db.runTransaction(async (transaction) => {
    const stories = listData(await transaction.get(collection.orderBy('sort')));
    const existing = stories.find((story) => story.id === story_id);
    if (existing) return existing;
    if (stories.length >= MAX_STORY_COUNT) {
      throw new Refusal('limit_reached', `A shop has at most ${MAX_STORY_COUNT} stories`, { limit: MAX_STORY_COUNT });
    }
    const story = {
      id: story_id,
      kind,
      media_url,
      thumb_url,
      sort: (stories[0]?.sort ?? 1) - 1,
      created_at: context.now,
    };
    transaction.create(collection.doc(story_id), story);
    return story;
  });
}

export async function handleReorderStories(
  context: MemberContext,
  { story_ids }: RequestOf<typeof reorderStoriesOperation>,
): Promise<ResponseOf<typeof reorderStoriesOperation>> {
  const collection = getShopCollection(context, 'story_items');
  await context.db.runTransaction(async (transaction) => {
    const stories = listData(await transaction.get(collection.orderBy('sort')));
    for (const story of orderStories(stories, story_ids)) transaction.set(collection.doc(story.id), story);
  });
  return {};
}

export async function handleDeleteStory(
  context: MemberContext,
  { story_id }: RequestOf<typeof deleteStoryOperation>,
): Promise<ResponseOf<typeof deleteStoryOperation>> {
  const snapshot = await getShopCollection(context, 'story_items').doc(story_id).get();
  const story = snapshot.data();
  if (story === undefined) return {};
  await snapshot.ref.delete();
  await removeMedia(context, [story.media_url, story.thumb_url]);
  return {};
}
