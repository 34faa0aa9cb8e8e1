import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SPACING } from '../../theme';
import { useKeyboardHeight } from './use-keyboard-height';

const ANIMATION = { duration: 240 };
const DRAG_THRESHOLD: [number, number] = [-12, 12];
const TOP_GAP = SPACING.xl;

export interface SheetSurfaceProps {
  /** Takes the full height instead of the content's, so that a changing list does not resize the sheet. */
  isTall?: boolean;
  canSwipeToClose: boolean;
  /** Called for the backdrop, a downward swipe and Android's back button. */
  onCloseRequest: () => void;
  children: ReactNode;
}

/** The backdrop, motion and keyboard clearance of a sheet. */
export function SheetSurface({ isTall, canSwipeToClose, onCloseRequest, children }: SheetSurfaceProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_GAP;
  const keyboardHeight = useKeyboardHeight();

  const handleBackPress = useEffectEvent(() => {
    onCloseRequest();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <Pressable aria-hidden focusable={false} onPress={onCloseRequest} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        handleComponent={null}
        backgroundComponent={null}
        animationConfigs={ANIMATION}
        enableOverDrag={false}
        enablePanDownToClose={canSwipeToClose}
        activeOffsetY={DRAG_THRESHOLD}
        failOffsetX={DRAG_THRESHOLD}
        onClose={onCloseRequest}
      >
        <BottomSheetView>
          <View
            role="dialog"
            aria-modal
            onAccessibilityEscape={onCloseRequest}
            style={[
              styles.surface,
              isTall ? { height: maxHeight } : { maxHeight },
              { paddingBottom: Math.max(insets.bottom, keyboardHeight) + SPACING.md },
            ]}
          >
            <View style={[styles.extension, { height: maxHeight }]} />
            <View style={styles.handle} />
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  surface: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  // Covers the gap under a sheet whose content has shrunk, until the sheet has moved down.
  extension: { position: 'absolute', top: '100%', start: 0, end: 0, backgroundColor: colors.background },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.inputBorder,
    opacity: 0.5,
  },
}));
