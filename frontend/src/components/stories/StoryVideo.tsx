import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MediaPlaceholder } from '../media/MediaImage';

/** Plays in a loop, with the platform's controls for pausing and sound. */
export function StoryVideo({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.loop = true;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    player.play();
  }, [player]);

  if (status === 'error') return <MediaPlaceholder text={t('media.stories.loadFailed')} />;
  return <VideoView player={player} contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({ video: { position: 'absolute', width: '100%', height: '100%' } });
