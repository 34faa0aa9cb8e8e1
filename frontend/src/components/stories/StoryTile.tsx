import type { StoryItem } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorSchemeContext, createThemedStyles, DARK_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Icon, Touchable, type IconName } from '../ui';

const STORY_ASPECT_RATIO = 3 / 4;

interface StoryTileProps {
  story: StoryItem;
  label: string;
  onOpen: () => void;
  onOpenMenu: () => void;
}

function OverlayIcon({ name }: { name: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.overlayIcon}>
      <ColorSchemeContext value="dark">
        <Icon name={name} size={15} />
      </ColorSchemeContext>
    </View>
  );
}

export function StoryTile({ story, label, onOpen, onOpenMenu }: StoryTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {/* A long press starts a drag; handling it keeps the release from also opening the story. */}
      <Touchable
        aria-label={label}
        onPress={onOpen}
        onLongPress={() => undefined}
        delayLongPress={300}
        style={StyleSheet.absoluteFill}
      >
        <MediaImage url={story.thumb_url} />
        {story.kind === 'video' && (
          <View style={styles.videoMark}>
            <OverlayIcon name="play" />
          </View>
        )}
      </Touchable>
      <Touchable
        aria-label={t('media.stories.options', { label })}
        requiresConnection
        onPress={onOpenMenu}
        style={styles.menuButton}
      >
        <OverlayIcon name="ellipsis-horizontal" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    aspectRatio: STORY_ASPECT_RATIO,
    borderRadius: RADIUS.input,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  overlayIcon: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_COLORS.backdrop,
  },
  videoMark: { position: 'absolute', bottom: SPACING.sm, start: SPACING.sm },
  menuButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
