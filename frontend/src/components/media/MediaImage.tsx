import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, MOTION_DURATION_MS, SPACING } from '../../theme';
import { Icon, Text } from '../ui';

interface MediaImageProps {
  url: string;
  contentFit?: ImageContentFit;
  /** Shown under the placeholder's icon when the picture fails to load. */
  failureText?: string;
}

export function MediaPlaceholder({ text }: { text?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon name="image-outline" size={28} color="textSecondary" />
      {text !== undefined && (
        <Text variant="secondary" color="textSecondary" isCentered>
          {text}
        </Text>
      )}
    </View>
  );
}

/** Fills its parent. */
export function MediaImage({ url, contentFit = 'cover', failureText }: MediaImageProps): ReactNode {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (failedUrl === url) return <MediaPlaceholder text={failureText} />;
  return (
    <Image
      aria-hidden
      source={url}
      contentFit={contentFit}
      transition={MOTION_DURATION_MS}
      onError={() => setFailedUrl(url)}
      style={styles.image}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
