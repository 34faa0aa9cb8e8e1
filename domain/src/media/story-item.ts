import * as z from 'zod';

export const mediaKindSchema = z.enum(['photo', 'video']);
export type MediaKind = z.output<typeof mediaKindSchema>;

export const storyItemSchema = z.object({
  id: z.string(),
  kind: mediaKindSchema,
  media_url: z.string(),
  thumb_url: z.string(),
  sort: z.number(),
  created_at: z.number(),
});
export type StoryItem = z.output<typeof storyItemSchema>;

/** `stories` in the order of `storyIds`. One that the list lacks, added on another device, stays in front. */
export function orderStories(stories: readonly StoryItem[], storyIds: readonly string[]): StoryItem[] {
  return [...stories]
    .sort((first, second) => storyIds.indexOf(first.id) - storyIds.indexOf(second.id))
    .map((story, index) => ({ ...story, sort: index }));
}
