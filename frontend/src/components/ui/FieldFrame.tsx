import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useIsRtl } from '../../i18n/language-context';
import { MOTION_DURATION_MS, SPACING, useColors, type ColorName } from '../../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const RESTING_LABEL_OFFSET = 27;
const RESTING_LABEL_SCALE = 1.2;

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

interface FieldFrameProps extends FieldProps {
  isLabelRaised: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}

/** The rising label, underline and message that text and select fields share. */
export function FieldFrame({
  label,
  error,
  hint,
  isLabelRaised,
  isFocused = false,
  children,
}: FieldFrameProps): ReactNode {
  const colors = useColors();
  const transformOrigin = useIsRtl() ? 'right' : 'left';
  const focusColor: ColorName | null = isFocused ? 'accent' : null;
  const stateColor = error === undefined ? focusColor : 'danger';
  const labelStyle = useAnimatedStyle(() => {
    const timing = { duration: MOTION_DURATION_MS };
    return {
      transform: [
        { translateY: withTiming(isLabelRaised ? 0 : RESTING_LABEL_OFFSET, timing) },
        { scale: withTiming(isLabelRaised ? 1 : RESTING_LABEL_SCALE, timing) },
      ],
    };
  });

  return (
    <View>
      <Animated.View aria-hidden style={[styles.label, { transformOrigin }, labelStyle]}>
        <Text variant="secondary" color={stateColor ?? 'textSecondary'} numberOfLines={1}>
          {label}
        </Text>
      </Animated.View>
      <Row style={[styles.line, { borderBottomColor: colors[stateColor ?? 'inputBorder'] }]}>{children}</Row>
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'flex-start', marginBottom: -SPACING.xs, pointerEvents: 'none' },
  line: { borderBottomWidth: 1, marginBottom: SPACING.xs },
});
