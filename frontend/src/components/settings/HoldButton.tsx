import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { BUTTON_HEIGHT, createThemedStyles, MOTION_DURATION_MS, RADIUS, SPACING, useColors } from '../../theme';
import { askConfirmation, playHaptic, Text, useIsOffline } from '../ui';

const HOLD_DURATION_MS = 1200;
// The fill reports progress, so it also runs with reduced motion.
const FILL_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface HoldButtonProps {
  /** Such as "Hold to delete". */
  label: string;
  /** The action without the gesture, such as "Delete account". */
  confirmLabel: string;
  isLoading: boolean;
  onConfirm: () => void;
}

/** Confirms an irreversible action by a held press. A tap, which is all that a screen reader sends, asks instead. */
export function HoldButton({ label, confirmLabel, isLoading, onConfirm }: HoldButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isOffline = useIsOffline();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isOffline || isLoading}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => progress.set(withTiming(0, { duration: MOTION_DURATION_MS }))}
      onPress={() =>
        askConfirmation({ title: t('account.cannotBeUndone'), confirmLabel, isDestructive: true, onConfirm })
      }
      onLongPress={() => {
        playHaptic('impact');
        onConfirm();
      }}
      style={[styles.button, isOffline && styles.disabled]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      {isLoading && <ActivityIndicator aria-hidden color={colors.danger} />}
      <Text variant="strong" color="danger" isCentered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.dangerMuted,
    overflow: 'hidden',
  },
  disabled: { opacity: 0.4 },
  fill: { position: 'absolute', top: 0, bottom: 0, start: 0, backgroundColor: colors.danger, opacity: 0.25 },
  label: { fontSize: 16, flexShrink: 1, padding: SPACING.sm },
}));
