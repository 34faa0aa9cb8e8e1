import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DragOffset, Point, TimelineMetrics } from './timeline-metrics';
import type { VerticalScroll } from './use-vertical-scroll';

const HOLD_DURATION_MS = 320;
const EDGE_HEIGHT = 64;
const EDGE_WIDTH = 28;
/** Points per millisecond at the very edge. */
const MAX_EDGE_SPEED = 0.5;
/** A card held inside an edge zone scrolls nothing until the finger has moved this far. */
const MIN_DRAG_DISTANCE = 10;

export interface HoldHandlers {
  /** Whether a card follows the finger, which turns on scrolling at the edges. */
  isDragging: boolean;
  onHoldStart: (point: Point) => void;
  /** Called when the finger enters another row or column, and not on each frame. */
  onHoldMove: (offset: DragOffset) => void;
  /** `offset` is null when the system cancelled the gesture. */
  onHoldEnd: (offset: DragOffset | null) => void;
}

interface TimelineViewport extends VerticalScroll {
  scrollX: SharedValue<number>;
  contentHeight: number;
}

interface Hold {
  /** Where the hold began: on the screen, in the viewport, and the scroll offset at that moment. */
  screenStart: Point;
  viewportStart: Point;
  startScrollY: number;
  /** The finger's movement since then, with `x` in reading direction. */
  travel: Point;
}

/** Negative near the start of an axis of length `size`, positive near its end, and 0 in between. */
function getEdgeSpeed(position: number, size: number, edgeSize: number): number {
  'worklet';
  const depth = Math.min(position - edgeSize, 0) + Math.max(position - (size - edgeSize), 0);
  return clamp(depth / edgeSize, -1, 1) * MAX_EDGE_SPEED;
}

/** One hold-and-drag gesture for the whole grid, to attach to a view that spans the gutter and the columns. */
export function useHoldGesture(
  metrics: TimelineMetrics,
  viewport: TimelineViewport,
  handlers: HoldHandlers,
): PanGesture {
  const { rowHeight, columnWidth, columnCount, gutterWidth, visibleWidth, maxScrollX, directionSign } = metrics;
  const { scrollRef, scrollX, scrollY, viewportHeight, contentHeight } = viewport;
  const { isDragging, onHoldStart, onHoldMove, onHoldEnd } = handlers;
  const hold = useSharedValue<Hold | null>(null);

  const getOffset = (): DragOffset | null => {
    'worklet';
    const current = hold.get();
    if (current === null) return null;
    const x = current.viewportStart.x + current.travel.x + scrollX.get();
    return {
      columnIndex: clamp(Math.floor(x / columnWidth), 0, columnCount - 1),
      rowOffset: Math.round((current.travel.y + scrollY.get() - current.startScrollY) / rowHeight),
    };
  };

  useAnimatedReaction(getOffset, (offset, previous) => {
    if (offset === null || previous === null) return;
    if (offset.columnIndex === previous.columnIndex && offset.rowOffset === previous.rowOffset) return;
    scheduleOnRN(onHoldMove, offset);
  });

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = hold.get();
    if (current === null || Math.hypot(current.travel.x, current.travel.y) < MIN_DRAG_DISTANCE) return;
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const speedX = getEdgeSpeed(current.viewportStart.x + current.travel.x, visibleWidth, EDGE_WIDTH);
    const speedY = getEdgeSpeed(current.viewportStart.y + current.travel.y, viewportHeight.get(), EDGE_HEIGHT);
    if (speedX !== 0) scrollX.set(clamp(scrollX.get() + speedX * elapsedMs, 0, maxScrollX));
    if (speedY === 0) return;
    scrollY.set(clamp(scrollY.get() + speedY * elapsedMs, 0, Math.max(contentHeight - viewportHeight.get(), 0)));
    scrollTo(scrollRef, 0, scrollY.get(), false);
  }, false);
  useEffect(() => edgeScroll.setActive(isDragging), [edgeScroll, isDragging]);

  return Gesture.Pan()
    .withTestId('timeline-hold')
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      const viewportX = directionSign > 0 ? x - gutterWidth : visibleWidth - x;
      hold.set({
        screenStart: { x: absoluteX, y: absoluteY },
        viewportStart: { x: viewportX, y: y - scrollY.get() },
        startScrollY: scrollY.get(),
        travel: { x: 0, y: 0 },
      });
      if (viewportX >= 0) scheduleOnRN(onHoldStart, { x: viewportX + scrollX.get(), y });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const current = hold.get();
      if (current === null) return;
      const { screenStart } = current;
      hold.set({
        ...current,
        travel: { x: directionSign * (absoluteX - screenStart.x), y: absoluteY - screenStart.y },
      });
    })
    .onEnd((_event, isCompleted) => {
      scheduleOnRN(onHoldEnd, isCompleted ? getOffset() : null);
      hold.set(null);
    });
}
