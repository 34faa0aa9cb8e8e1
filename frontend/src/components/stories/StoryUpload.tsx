import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddStoryMutation } from '../../api/stories';
import { useMediaUpload } from '../../hooks/use-media-upload';
import type { PickedMedia } from '../../services/media-picker';
import { RADIUS, SPACING } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { UploadStatus } from '../media/UploadStatus';
import { Column, IconButton, IconCircle, Row, Text } from '../ui';

export interface QueuedStory {
  id: string;
  media: PickedMedia;
  hasFailed: boolean;
}

interface StoryUploadProps {
  story: QueuedStory;
  /** Uploads run one at a time, since each holds a decoded picture or the video encoder. */
  canStart: boolean;
  onFail: () => void;
  /** Called when the story is saved, cancelled or dismissed. */
  onFinish: () => void;
}

export function StoryUpload({ story: { id, media }, canStart, onFail, onFinish }: StoryUploadProps): ReactNode {
  const { t } = useTranslation();
  const addStory = useAddStoryMutation();
  const { state, start } = useMediaUpload({
    hasThumbnail: true,
    onUploaded: async ({ url, thumbUrl }) => {
      await addStory.mutateAsync({ story_id: id, kind: media.kind, media_url: url, thumb_url: thumbUrl });
      onFinish();
    },
  });

  const startUpload = useEffectEvent(() => start(media));
  useEffect(() => {
    if (canStart) startUpload();
  }, [canStart]);

  const reportFailure = useEffectEvent(onFail);
  useEffect(() => {
    if (state.status === 'failed') reportFailure();
  }, [state.status]);

  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.preview}>
        {media.kind === 'photo' ? <MediaImage url={media.uri} /> : <IconCircle name="videocam-outline" />}
      </View>
      <Column isFlexible>
        {state.status === 'idle' ? (
          <Row justify="space-between">
            <Text variant="secondary" color="textSecondary">
              {t('media.upload.waiting')}
            </Text>
            <IconButton icon="close" variant="plain" label={t('media.upload.cancel')} onPress={onFinish} />
          </Row>
        ) : (
          <UploadStatus state={state} onCancel={onFinish} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, marginEnd: -SPACING.md },
  preview: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
