import * as z from 'zod';
import { createIdListSchema, emptySchema, idSchema, urlSchema } from '../platform/field-schemas';
import { defineOperation } from '../platform/operation';
import { MAX_STORY_COUNT, MEDIA_FORMATS } from './media-limits';
import { mediaKindSchema, storyItemSchema } from './story-item';

export const createMediaUploadOperation = defineOperation({
  name: 'createMediaUpload',
  access: 'member',
  request: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('photo'), byte_count: z.int().min(1).max(MEDIA_FORMATS.photo.maxByteCount) }),
    z.object({ kind: z.literal('video'), byte_count: z.int().min(1).max(MEDIA_FORMATS.video.maxByteCount) }),
  ]),
  /** `upload_url` accepts one PUT of that type and length; the file is then read at `url`. */
  response: z.object({ upload_url: z.string(), url: z.string() }),
});

/** Removes an uploaded file, unless a story, a worker or the banner uses it. */
export const discardMediaOperation = defineOperation({
  name: 'discardMedia',
  access: 'member',
  request: z.object({ url: urlSchema }),
  response: emptySchema,
});

export const addStoryOperation = defineOperation({
  name: 'addStory',
  access: 'member',
  request: z.object({ story_id: idSchema, kind: mediaKindSchema, media_url: urlSchema, thumb_url: urlSchema }),
  response: storyItemSchema,
});

export const reorderStoriesOperation = defineOperation({
  name: 'reorderStories',
  access: 'member',
  request: z.object({ story_ids: createIdListSchema(MAX_STORY_COUNT) }),
  response: emptySchema,
});

export const deleteStoryOperation = defineOperation({
  name: 'deleteStory',
  access: 'member',
  request: z.object({ story_id: idSchema }),
  response: emptySchema,
});
