import type { StoryItem } from '@chairday/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useIsRtl } from '../../i18n/language-context';
import { useShopNavigation } from '../../navigation/routes';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme';
import { playHaptic, useIsOffline } from '../ui';
import { StoryTile } from './StoryTile';
import { useStoryActions } from './use-story-actions';

export const STORY_COLUMN_COUNT = 3;
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

interface Cell {
  index: number;
  /** Undefined pads the last row of a mirrored grid. */
  story: StoryItem | undefined;
}

/** The sortable grid only lays out left to right, so for Arabic each row's cells are reversed. */
function listCells(stories: readonly StoryItem[], isRtl: boolean): Cell[] {
  if (!isRtl) return stories.map((story, index) => ({ index, story }));
  return Array.from({ length: Math.ceil(stories.length / STORY_COLUMN_COUNT) * STORY_COLUMN_COUNT }, (_, cellIndex) => {
    const index = cellIndex + STORY_COLUMN_COUNT - 1 - 2 * (cellIndex % STORY_COLUMN_COUNT);
    return { index, story: stories[index] };
  });
}

export function StoryGrid({ stories, header }: { stories: StoryItem[]; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const isOffline = useIsOffline();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { moveStory, openMenu } = useStoryActions(stories);
  const cells = listCells(stories, useIsRtl());

  function renderCell({ item: { story, index } }: { item: Cell }): ReactElement {
    if (story === undefined) return <View />;
    return (
      <StoryTile
        story={story}
        label={t(`media.stories.position.${story.kind}`, { position: index + 1, total: stories.length })}
        onOpen={() => navigation.navigate('StoryViewer', { storyId: story.id })}
        onOpenMenu={() => openMenu(story)}
      />
    );
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {header}
      <View style={LEFT_TO_RIGHT}>
        <Sortable.Grid
          data={cells}
          columns={STORY_COLUMN_COUNT}
          rowGap={SPACING.sm}
          columnGap={SPACING.sm}
          scrollableRef={scrollRef}
          sortEnabled={!isOffline}
          dragActivationDelay={300}
          itemEntering={null}
          itemExiting={null}
          keyExtractor={({ story, index }) => story?.id ?? String(index)}
          renderItem={renderCell}
          onDragStart={() => playHaptic('impact')}
          onDragEnd={({ fromIndex, toIndex }) => {
            const [source, target] = [cells[fromIndex], cells[toIndex]];
            if (source && target && source !== target) moveStory(source.index, target.index);
          }}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.screen,
    paddingTop: SPACING.sm,
  },
});
