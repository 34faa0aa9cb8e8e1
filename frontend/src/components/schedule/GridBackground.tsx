import { subtractIntervals } from '@chairday/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { ROW_MINUTES, type MinuteRange } from './day-layout';
import { memoByValue } from './memo-by-value';
import { getVerticalFrame, type TimelineMetrics } from './timeline-metrics';

const ROWS_PER_HOUR = 60 / ROW_MINUTES;

interface GridBackgroundProps {
  /** The working ranges of each column. */
  workingRanges: MinuteRange[][];
  metrics: TimelineMetrics;
}

/** The row and column lines, over the shading of the time outside each worker's hours. */
export const GridBackground = memoByValue(function GridBackground(props: GridBackgroundProps): ReactNode {
  const { workingRanges, metrics } = props;
  const { range, rowHeight, columnWidth } = metrics;
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {workingRanges.map((ranges, columnIndex) => (
        <View key={columnIndex} style={[styles.column, { width: columnWidth }]}>
          {subtractIntervals(range, ranges).map((closed) => (
            <View key={closed.start} style={[styles.shading, getVerticalFrame(metrics, closed)]} />
          ))}
        </View>
      ))}
      {Array.from({ length: (range.end - range.start) / ROW_MINUTES }, (_, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.line, rowIndex % ROWS_PER_HOUR !== 0 && styles.minorLine, { top: rowIndex * rowHeight }]}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  grid: { position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'none' },
  column: { borderStartWidth: 1, borderColor: colors.divider },
  shading: { position: 'absolute', start: 0, end: 0, backgroundColor: colors.background },
  line: { position: 'absolute', start: 0, end: 0, height: 1, backgroundColor: colors.divider },
  minorLine: { opacity: 0.3 },
}));
