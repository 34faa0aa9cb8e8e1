import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useIsRtl } from '../../i18n/language-context';

const SWIPE_DISTANCE = 24;

interface SwipeAreaProps extends Pick<ViewProps, 'style' | 'children'> {
  isDisabled?: boolean;
  /** Receives 1 for a swipe toward the next item in reading order, and -1 toward the previous one. */
  onSwipe: (step: 1 | -1) => void;
}

/** Reports a sideways swipe, and leaves vertical drags to a surrounding scroll view. */
export function SwipeArea({ isDisabled = false, onSwipe, ...props }: SwipeAreaProps): ReactNode {
  const isRtl = useIsRtl();
  const swipe = Gesture.Pan()
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, hasSucceeded) => {
      if (hasSucceeded) onSwipe(translationX > 0 === isRtl ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
