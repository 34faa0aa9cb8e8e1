import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { handleAddStory } from '@chairday/backend/src/media/stories';
import { handleCreateMediaUpload } from '@chairday/backend/src/media/uploads';
import type { MemberContext } from '@chairday/backend/src/platform/dependencies';
import { MEDIA_FORMATS, type MediaKind } from '@chairday/domain';

export const PICTURE_DIRECTORY = path.join(__dirname, 'pictures');

/** In display order. A video's thumbnail is the picture of the same name. */
const DEMO_STORIES: { name: string; kind: MediaKind }[] = [
  { name: 'skin-fade', kind: 'photo' },
  { name: 'bob', kind: 'photo' },
  { name: 'curls', kind: 'photo' },
  { name: 'pompadour', kind: 'video' },
  { name: 'beard', kind: 'photo' },
  { name: 'crop', kind: 'photo' },
];

async function uploadFile(context: MemberContext, name: string, kind: MediaKind): Promise<string> {
  const { contentType, extension } = MEDIA_FORMATS[kind];
  const body = await readFile(path.join(PICTURE_DIRECTORY, `${name}.${extension}`));
  const { upload_url, url } = await handleCreateMediaUpload(context, { kind, byte_count: body.length });
  const response = await fetch(upload_url, { method: 'PUT', headers: { 'content-type': contentType }, body });
  if (!response.ok) throw new Error(`Uploading ${name}.${extension} failed with status ${response.status}`);
  return url;
}

/** Adds the first `storyCount` demo stories. Each one's id is its name. */
export async function seedStories(context: MemberContext, storyCount = DEMO_STORIES.length): Promise<void> {
  for (const { name, kind } of DEMO_STORIES.slice(0, storyCount).reverse()) {
    const thumb_url = await uploadFile(context, name, 'photo');
    const media_url = kind === 'photo' ? thumb_url : await uploadFile(context, name, kind);
    await handleAddStory(context, { story_id: name, kind, media_url, thumb_url });
  }
}
