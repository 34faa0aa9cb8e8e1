import type { StoryItem } from '@chairday/domain';
import { useTranslation } from 'react-i18next';
import { useDeleteStoryMutation, useReorderStoriesMutation } from '../../api/stories';
import { askConfirmation, openSheet, OptionSheet, type Option } from '../ui';

type MenuChoice = 'first' | 'earlier' | 'later' | 'delete';

interface StoryActions {
  moveStory: (fromIndex: number, toIndex: number) => void;
  askToDelete: (story: StoryItem) => void;
  /** The alternative to dragging. */
  openMenu: (story: StoryItem) => void;
}

export function useStoryActions(stories: readonly StoryItem[]): StoryActions {
  const { t } = useTranslation();
  const reorderStories = useReorderStoriesMutation();
  const deleteStory = useDeleteStoryMutation();

  function moveStory(fromIndex: number, toIndex: number): void {
    const storyIds = stories.map((story) => story.id);
    storyIds.splice(toIndex, 0, ...storyIds.splice(fromIndex, 1));
    reorderStories.mutate({ story_ids: storyIds });
  }

  function askToDelete(story: StoryItem): void {
    askConfirmation({
      title: t('media.stories.deleteTitle'),
      message: t('media.stories.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
      onConfirm: () => deleteStory.mutate({ story_id: story.id }),
    });
  }

  function openMenu(story: StoryItem): void {
    const index = stories.findIndex((item) => item.id === story.id);
    const targetIndexes = { first: 0, earlier: index - 1, later: index + 1 };
    const isAvailable = { first: index > 1, earlier: index > 0, later: index < stories.length - 1, delete: true };
    const options: Option<MenuChoice>[] = [
      { value: 'first', icon: 'play-skip-back-outline', title: t('media.stories.moveFirst') },
      { value: 'earlier', icon: 'arrow-back', title: t('media.stories.moveEarlier') },
      { value: 'later', icon: 'arrow-forward', title: t('media.stories.moveLater') },
      { value: 'delete', icon: 'trash-outline', tone: 'danger', title: t('common.actions.delete') },
    ];
    openSheet(
      <OptionSheet
        title={t(`media.stories.position.${story.kind}`, { position: index + 1, total: stories.length })}
        options={options.filter((option) => isAvailable[option.value])}
        onSelect={(choice) => (choice === 'delete' ? askToDelete(story) : moveStory(index, targetIndexes[choice]))}
      />,
    );
  }

  return { moveStory, askToDelete, openMenu };
}
