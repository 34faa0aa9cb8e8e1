import {
  addStoryOperation,
  createMediaUploadOperation,
  deleteStoryOperation,
  discardMediaOperation,
  reorderStoriesOperation,
} from '@chairday/domain';
import { createShopCallable } from '../platform/callable';
import type { SecretName } from '../platform/settings';
import { handleAddStory, handleDeleteStory, handleReorderStories } from './stories';
import { handleCreateMediaUpload, handleDiscardMedia } from './uploads';

const secrets: SecretName[] = ['MEDIA_SECRET_ACCESS_KEY'];

export const createMediaUpload = createShopCallable(createMediaUploadOperation, handleCreateMediaUpload, { secrets });
export const discardMedia = createShopCallable(discardMediaOperation, handleDiscardMedia, { secrets });
export const addStory = createShopCallable(addStoryOperation, handleAddStory);
export const reorderStories = createShopCallable(reorderStoriesOperation, handleReorderStories);
export const deleteStory = createShopCallable(deleteStoryOperation, handleDeleteStory, { secrets });
