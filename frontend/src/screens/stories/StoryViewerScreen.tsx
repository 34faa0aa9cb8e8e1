import { toDate } from '@chairday/domain';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoriesQuery } from '../../api/stories';
import { MediaImage } from '../../components/media/MediaImage';
import { StoryVideo } from '../../components/stories/StoryVideo';
import { useStoryActions } from '../../components/stories/use-story-actions';
import { Column, IconButton, Row, SwipeArea, Text } from '../../components/ui';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import type { ShopScreenProps } from '../../navigation/routes';
import { ColorSchemeContext, DARK_COLORS, RADIUS, SPACING } from '../../theme';

export function StoryViewerScreen({ route, navigation }: ShopScreenProps<'StoryViewer'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { formatDay } = useFormatter();
  const { timezone } = useShop();
  const today = useToday();
  const stories = useStoriesQuery().data ?? [];
  const { askToDelete } = useStoryActions(stories);
  const [chosenIndex, setChosenIndex] = useState(() => stories.findIndex((item) => item.id === route.params.storyId));
  const index = Math.max(0, Math.min(chosenIndex, stories.length - 1));
  const story = stories[index];
  const isEmpty = story === undefined;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  if (story === undefined) return <View style={styles.screen} />;
  const label = t(`media.stories.position.${story.kind}`, { position: index + 1, total: stories.length });
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top + SPACING.sm, paddingBottom: insets.bottom + SPACING.sm }]}>
        <Row style={styles.bar}>
          <Column isFlexible>
            <Text variant="strong" role="heading" aria-live="polite">
              {label}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {formatDay(toDate(story.created_at, timezone), today)}
            </Text>
          </Column>
          <IconButton icon="close" label={t('common.actions.close')} onPress={() => navigation.goBack()} />
        </Row>
        <SwipeArea
          isDisabled={story.kind === 'video'}
          onSwipe={(step) => setChosenIndex(index + step)}
          style={styles.media}
        >
          {story.kind === 'video' ? (
            <StoryVideo key={story.id} url={story.media_url} />
          ) : (
            <MediaImage url={story.media_url} contentFit="contain" failureText={t('media.stories.loadFailed')} />
          )}
        </SwipeArea>
        <Row justify="space-between" style={styles.bar}>
          <IconButton
            icon="chevron-back"
            label={t('media.stories.previous')}
            isDisabled={index === 0}
            onPress={() => setChosenIndex(index - 1)}
          />
          <IconButton
            icon="trash-outline"
            label={t('common.actions.delete')}
            requiresConnection
            onPress={() => askToDelete(story)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('media.stories.next')}
            isDisabled={index === stories.length - 1}
            onPress={() => setChosenIndex(index + 1)}
          />
        </Row>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.md, backgroundColor: DARK_COLORS.background },
  bar: { paddingHorizontal: SPACING.screen },
  media: { flex: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
