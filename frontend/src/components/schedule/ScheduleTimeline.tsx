import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { ScheduleData } from '../../api/availability';
import { useFormatter } from '../../hooks/use-formatter';
import { useIsRtl } from '../../i18n/language-context';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { FLOATING_BUTTON_SIZE } from '../ui';
import { ColumnHeader } from './ColumnHeader';
import { createDayLayout, findFirstMatch, getOpeningMinute, type DayLayout, type DayView } from './day-layout';
import { DraggedCard } from './DraggedCard';
import { EmptyDayHint } from './EmptyDayHint';
import { GridBackground } from './GridBackground';
import { NowLine, TimeGutter } from './TimeGutter';
import { createMetrics, toY, type TimelineMetrics } from './timeline-metrics';
import { useCardDrag } from './use-card-drag';
import { useColumnScroll } from './use-column-scroll';
import { useHoldGesture } from './use-hold-gesture';
import { useVerticalScroll } from './use-vertical-scroll';
import { WorkerColumn } from './WorkerColumn';

/** Lets the last row scroll clear of the floating button. */
const BOTTOM_PADDING = FLOATING_BUTTON_SIZE + SPACING.xxl;

interface ScheduleTimelineProps {
  data: ScheduleData;
  view: DayView;
  /** The minute of the day that is in view at first. Null opens at the start of the day's work. */
  focusMinute: number | null;
  /** Drawn above the hour labels. */
  cornerControl: ReactNode;
  onSwipeDay: (dayOffset: number) => void;
}

function useMetrics({ range, columns }: DayLayout): TimelineMetrics {
  const { width, fontScale } = useWindowDimensions();
  const hasWideLabels = useFormatter().formatMinuteOfDay(0).length > '00:00'.length;
  return createMetrics(range, columns.length, { width, fontScale, isRtl: useIsRtl(), hasWideLabels });
}

/** One day as columns under pinned headers. Its scroll position starts anew with each `key`. */
export function ScheduleTimeline({
  data,
  view,
  focusMinute,
  cornerControl,
  onSwipeDay,
}: ScheduleTimelineProps): ReactNode {
  const styles = useStyles();
  const layout = createDayLayout(data, view);
  const { columns } = layout;
  const metrics = useMetrics(layout);
  const gridHeight = toY(metrics, layout.range.end);
  const contentHeight = gridHeight + BOTTOM_PADDING;
  const firstMatch = findFirstMatch(layout, view.statusFilter);
  const openingMinute = getOpeningMinute(layout, firstMatch?.minute ?? focusMinute);
  const initialY = Math.max(toY(metrics, openingMinute) - metrics.rowHeight / 2, 0);

  const verticalScroll = useVerticalScroll(initialY, contentHeight);
  const { scrollX, slideStyle, createGesture } = useColumnScroll(metrics, firstMatch?.columnIndex ?? 0, onSwipeDay);
  const { drag, ...holdHandlers } = useCardDrag(data, view, layout, metrics);
  const holdGesture = useHoldGesture(metrics, { ...verticalScroll, scrollX, contentHeight }, holdHandlers);
  const columnsStyle = [styles.row, { width: metrics.columnWidth * columns.length }, slideStyle];

  return (
    <View style={styles.timeline}>
      <GestureDetector gesture={createGesture()}>
        <View collapsable={false} style={[styles.row, styles.headers]}>
          <View style={[styles.corner, { width: metrics.gutterWidth }]}>{cornerControl}</View>
          <View style={styles.clip}>
            <Animated.View style={columnsStyle}>
              {columns.map((column) => (
                <ColumnHeader key={column.worker.id} column={column} view={view} width={metrics.columnWidth} />
              ))}
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
      <Animated.ScrollView
        ref={verticalScroll.scrollRef}
        {...verticalScroll.scrollProps}
        scrollEnabled={!holdHandlers.isDragging}
        contentContainerStyle={styles.content}
      >
        <GestureDetector gesture={Gesture.Race(holdGesture, createGesture())} touchAction="pan-y">
          <View collapsable={false} style={styles.row}>
            <TimeGutter date={view.date} metrics={metrics} />
            <View style={styles.clip}>
              <Animated.View style={[columnsStyle, { height: gridHeight }]}>
                <GridBackground workingRanges={columns.map((column) => column.workingRanges)} metrics={metrics} />
                <NowLine date={view.date} metrics={metrics} />
                {columns.map((column) => (
                  <WorkerColumn
                    key={column.worker.id}
                    column={column}
                    metrics={metrics}
                    liftedAppointmentId={drag?.card.appointment.id}
                  />
                ))}
                {drag && <DraggedCard key={drag.card.appointment.id} drag={drag} metrics={metrics} />}
              </Animated.View>
            </View>
          </View>
        </GestureDetector>
      </Animated.ScrollView>
      {columns.every((column) => column.cards.length === 0) && <EmptyDayHint statusFilter={view.statusFilter} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: {
    flex: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  headers: { borderBottomWidth: 1, borderColor: colors.divider },
  corner: { alignItems: 'center', justifyContent: 'center' },
  clip: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: BOTTOM_PADDING },
}));
