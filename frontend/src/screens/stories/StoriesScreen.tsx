import { MAX_STORY_COUNT } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../api/create-id';
import { useStoriesQuery } from '../../api/stories';
import { STORY_COLUMN_COUNT, StoryGrid } from '../../components/stories/StoryGrid';
import { StoryUpload, type QueuedStory } from '../../components/stories/StoryUpload';
import {
  Button,
  Column,
  EmptyState,
  ListCard,
  QueryContent,
  Row,
  Screen,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components/ui';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useMediaPicker } from '../../hooks/use-media-picker';
import { RADIUS } from '../../theme';

const MAX_PICK_COUNT = 10;

function StoriesSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((rowIndex) => (
        <Row key={rowIndex}>
          {Array.from({ length: STORY_COLUMN_COUNT }, (_, columnIndex) => (
            <Column key={columnIndex} isFlexible>
              <SkeletonBlock height={148} radius={RADIUS.input} />
            </Column>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

export function StoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const storiesQuery = useStoriesQuery();
  const pickMedia = useMediaPicker();
  const [queue, setQueue] = useState<QueuedStory[]>([]);
  const activeUpload = queue.find((story) => !story.hasFailed);
  useDiscardGuard(activeUpload !== undefined);

  const itemCount = (storiesQuery.data?.length ?? 0) + queue.length;
  const hasGrid = storiesQuery.data !== undefined && itemCount > 0;
  const freeCount = MAX_STORY_COUNT - itemCount;

  async function addStories(): Promise<void> {
    const picked = await pickMedia(['photo', 'video'], Math.min(freeCount, MAX_PICK_COUNT));
    const added = picked.map((media) => ({ id: createId(), media, hasFailed: false }));
    setQueue((current) => [...current, ...added]);
  }

  const addAction = {
    label: t('media.stories.add'),
    icon: 'add',
    requiresConnection: true,
    onPress: () => void addStories(),
  } as const;
  const header = (
    <>
      <Text variant="secondary" color="textSecondary">
        {freeCount > 0 ? t('media.stories.hint') : t('media.stories.full', { limit: MAX_STORY_COUNT })}
      </Text>
      {queue.length > 0 && (
        <ListCard>
          {queue.map((story) => (
            <StoryUpload
              key={story.id}
              story={story}
              canStart={story === activeUpload}
              onFail={() =>
                setQueue((current) =>
                  current.map((item) => (item.id === story.id ? { ...item, hasFailed: true } : item)),
                )
              }
              onFinish={() => setQueue((current) => current.filter((item) => item.id !== story.id))}
            />
          ))}
        </ListCard>
      )}
    </>
  );

  return (
    <Screen
      title={t('media.stories.title')}
      isScrollable={!hasGrid}
      footer={hasGrid && <Button {...addAction} isDisabled={freeCount <= 0} />}
    >
      <QueryContent query={storiesQuery} skeleton={<StoriesSkeleton />}>
        {(stories) =>
          hasGrid ? (
            <StoryGrid stories={stories} header={header} />
          ) : (
            <EmptyState
              illustration="photo"
              title={t('media.stories.emptyTitle')}
              message={t('media.stories.emptyMessage')}
              action={addAction}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
