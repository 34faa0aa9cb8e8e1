import {
  addStoryOperation,
  deleteStoryOperation,
  orderStories,
  reorderStoriesOperation,
  type StoryItem,
} from '@chairday/domain';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { orderBy } from 'firebase/firestore/lite';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope, type ShopScope } from './shop-scope';
import { useShopMutation, type ShopMutation } from './use-shop-mutation';

function updateStories(
  queryClient: QueryClient,
  scope: ShopScope,
  update: (stories: StoryItem[]) => StoryItem[],
): void {
  const queryKey = getShopQueryKey(scope, 'story_items', 'all');
  // A reload that is under way predates this change and would undo it on screen.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<StoryItem[]>(queryKey, (stories) => stories && update(stories));
}

export function useStoriesQuery(): UseQueryResult<StoryItem[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'story_items', 'all'),
    queryFn: () => readDocuments(scope, 'story_items', [orderBy('sort')]),
  });
}

export function useAddStoryMutation(): ShopMutation<typeof addStoryOperation> {
  return useShopMutation(addStoryOperation, {
    invalidates: ['story_items'],
    handledErrors: 'all',
    updateCache: (added, queryClient, scope) =>
      updateStories(queryClient, scope, (stories) => [added, ...stories.filter((story) => story.id !== added.id)]),
  });
}

export function useReorderStoriesMutation(): ShopMutation<typeof reorderStoriesOperation> {
  return useShopMutation(reorderStoriesOperation, {
    invalidates: ['story_items'],
    updateOptimistically: ({ story_ids }, queryClient, scope) =>
      updateStories(queryClient, scope, (stories) => orderStories(stories, story_ids)),
  });
}

export function useDeleteStoryMutation(): ShopMutation<typeof deleteStoryOperation> {
  return useShopMutation(deleteStoryOperation, {
    invalidates: ['story_items'],
    updateOptimistically: ({ story_id }, queryClient, scope) =>
      updateStories(queryClient, scope, (stories) => stories.filter((story) => story.id !== story_id)),
  });
}
