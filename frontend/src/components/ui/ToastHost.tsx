import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SHADOWS, SPACING } from '../../theme';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { useSheetStore } from './sheet-store';
import { Row } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { hideToast, useToastStore } from './toast-store';
import { useIsTextLarge } from './use-is-text-large';
import { useKeyboardHeight } from './use-keyboard-height';

const DEFAULT_DURATION_MS = 4000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_CLEARANCE = 84;

/** Shows the toast above the tab bar, or at the top while a sheet or the keyboard occupies the bottom. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const hasOpenSheet = useSheetStore((state) => state.sheets.length > 0);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isStacked = useIsTextLarge();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.isError) playHaptic('error');
    const timer = setTimeout(hideToast, toast.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) return null;
  const position =
    hasOpenSheet || isKeyboardOpen ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + BOTTOM_CLEARANCE };
  return (
    <Animated.View
      key={toast.message}
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.container, position]}
    >
      <Row gap="lg" justify="flex-end" wraps={isStacked} style={styles.toast}>
        {toast.isError && <Icon name="alert-circle" color="textInverse" />}
        <Text role="alert" color="textInverse" style={isStacked ? styles.stackedMessage : styles.message}>
          {toast.message}
        </Text>
        {toast.actions?.map(({ label, onPress }) => (
          <TextButton
            key={label}
            label={label}
            color="accentInverse"
            onPress={() => {
              hideToast();
              onPress();
            }}
          />
        ))}
      </Row>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.textPrimary,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1 },
  stackedMessage: { flexGrow: 1, flexBasis: '80%' },
}));
