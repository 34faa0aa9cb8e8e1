import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../theme';
import type { TimelineMetrics } from './timeline-metrics';

const ACTIVATION_DISTANCE = 14;
const DAY_SWIPE_DISTANCE = 60;
/** How far ahead, in seconds, the release velocity carries the columns. */
const PROJECTION_SECONDS = 0.15;
/** The share of a day swipe by which the columns follow the finger. */
const SWIPE_RESISTANCE = 0.4;

interface ColumnScroll {
  scrollX: SharedValue<number>;
  /** Moves a row of columns, or of their headers, by the scroll offset. */
  slideStyle: AnimatedStyle<ViewStyle>;
  /** Each gesture detector needs an instance of its own. */
  createGesture: () => PanGesture;
}

/**
 * A sideways swipe scrolls the columns, or changes the day when they all fit. This is a gesture and not a ScrollView,
 * because the platforms disagree on a ScrollView's offset in a right-to-left layout, and dragging depends on it.
 */
export function useColumnScroll(
  metrics: TimelineMetrics,
  initialColumnIndex: number,
  onSwipeDay: (dayOffset: number) => void,
): ColumnScroll {
  const { columnWidth, maxScrollX, directionSign } = metrics;
  const scrollX = useSharedValue(Math.min(initialColumnIndex * columnWidth, maxScrollX));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -directionSign * scrollX.get() }] }));

  useEffect(() => scrollX.set(Math.min(scrollX.get(), maxScrollX)), [scrollX, maxScrollX]);

  function createGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onChange(({ changeX }) => {
        'worklet';
        const change = -directionSign * changeX;
        scrollX.set(
          maxScrollX > 0 ? clamp(scrollX.get() + change, 0, maxScrollX) : scrollX.get() + change * SWIPE_RESISTANCE,
        );
      })
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        'worklet';
        const projection = -directionSign * velocityX * PROJECTION_SECONDS;
        const columnStart = Math.round((scrollX.get() + projection) / columnWidth) * columnWidth;
        scrollX.set(withTiming(clamp(columnStart, 0, maxScrollX), { duration: MOTION_DURATION_MS }));

        const distance = -directionSign * translationX + projection;
        if (isCompleted && maxScrollX === 0 && Math.abs(distance) > DAY_SWIPE_DISTANCE) {
          scheduleOnRN(onSwipeDay, Math.sign(distance));
        }
      });
  }

  return { scrollX, slideStyle, createGesture };
}
