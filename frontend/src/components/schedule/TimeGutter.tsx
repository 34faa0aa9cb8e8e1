import { toDate, toMinuteOfDay } from '@chairday/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentMinute } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { createThemedStyles, RADIUS } from '../../theme';
import { Text } from '../ui';
import { memoByValue } from './memo-by-value';
import { MAX_TEXT_SCALE, toY, type TimelineMetrics } from './timeline-metrics';

/** An hour's label gives way to the current time within this many minutes. */
const LABEL_CLEARANCE_MIN = 12;

interface DayMetricsProps {
  date: string;
  metrics: TimelineMetrics;
}

/** The current minute of the day, or null when it is not on the timeline of `date`. */
function useVisibleNowMinute({ date, metrics: { range } }: DayMetricsProps): number | null {
  const { timezone } = useShop();
  const now = useCurrentMinute();
  const minute = toMinuteOfDay(now, timezone);
  return toDate(now, timezone) === date && range.start <= minute && minute < range.end ? minute : null;
}

export function NowLine(props: DayMetricsProps): ReactNode {
  const styles = useStyles();
  const nowMinute = useVisibleNowMinute(props);
  return nowMinute !== null && <View style={[styles.nowLine, { top: toY(props.metrics, nowMinute) - 1 }]} />;
}

export const TimeGutter = memoByValue(function TimeGutter({ date, metrics }: DayMetricsProps): ReactNode {
  const { range, rowHeight, gutterWidth } = metrics;
  const styles = useStyles();
  const { formatMinuteOfDay } = useFormatter();
  const nowMinute = useVisibleNowMinute({ date, metrics });
  const hourMinutes = Array.from(
    { length: (range.end - range.start) / 60 + 1 },
    (_, index) => range.start + index * 60,
  );
  const getLabelFrame = (minute: number): { top: number; height: number } => ({
    top: Math.max(toY(metrics, minute) - rowHeight / 2, 0),
    height: rowHeight,
  });

  return (
    <View aria-hidden style={{ width: gutterWidth }}>
      {hourMinutes
        .filter((minute) => nowMinute === null || Math.abs(minute - nowMinute) > LABEL_CLEARANCE_MIN)
        .map((minute) => (
          <View key={minute} style={[styles.label, getLabelFrame(minute)]}>
            <Text variant="caption" color="textSecondary" isTabular maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {formatMinuteOfDay(minute)}
            </Text>
          </View>
        ))}
      {nowMinute !== null && (
        <View style={[styles.label, getLabelFrame(nowMinute)]}>
          <View style={styles.nowPill}>
            <Text
              variant="caption"
              weight="semiBold"
              color="textInverse"
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {formatMinuteOfDay(nowMinute)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  label: { position: 'absolute', start: 0, end: 0, alignItems: 'center', justifyContent: 'center' },
  nowPill: { paddingHorizontal: 5, paddingVertical: 2, borderRadius: RADIUS.full, backgroundColor: colors.danger },
  nowLine: { position: 'absolute', start: 0, end: 0, height: 2, backgroundColor: colors.danger, pointerEvents: 'none' },
}));
