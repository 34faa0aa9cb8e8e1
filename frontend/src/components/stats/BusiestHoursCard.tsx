import type { HourlyBookings } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { useIsRtl } from '../../i18n/language-context';
import { SPACING } from '../../theme';
import { Card, Column, Row, Text } from '../ui';
import { findPeakIndex, formatAxisHour, selectFittingLabels } from './chart-layout';
import { AxisLabels, CHART_FONT_SCALE, useChartWidth } from './ChartCanvas';
import { Heatmap, HEATMAP_ROW_HEIGHT, HourBars, type HeatmapCell } from './HourCharts';

const MIN_LABEL_SPACING = 18;
const WEEKDAY_WIDTH = 32;
/** Arabic has no short weekday names. */
const ARABIC_WEEKDAY_WIDTH = 50;

/** The bar chart of bookings per hour, over the heatmap that splits each bar by weekday. */
export function BusiestHoursCard({ hours, counts, rows }: HourlyBookings): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [touchedHourIndex, setTouchedHourIndex] = useState<number | null>(null);
  const [touchedCell, setTouchedCell] = useState<HeatmapCell | null>(null);
  const weekdayWidth = useIsRtl() ? ARABIC_WEEKDAY_WIDTH : WEEKDAY_WIDTH;
  const width = useChartWidth() - weekdayWidth;
  const hourIndex = touchedHourIndex ?? findPeakIndex(counts);

  const formatHour = (index: number): string => formatter.formatMinuteOfDay((hours[index] ?? 0) * 60);
  const describeCount = (label: string, count = 0): string => joinDetails(label, t('stats.bookingCount', { count }));

  function describeCell(cell: HeatmapCell, style: 'weekday' | 'weekdayShort'): string {
    const row = rows[cell.rowIndex];
    const weekday = formatter.formatWeekday(row?.weekday ?? 0, style);
    return describeCount(`${weekday} ${formatHour(cell.hourIndex)}`, row?.counts[cell.hourIndex]);
  }

  function describeSelection(): string {
    if (touchedCell) return describeCell(touchedCell, 'weekdayShort');
    const time = formatHour(hourIndex);
    return describeCount(touchedHourIndex === null ? t('stats.peak', { time }) : time, counts[hourIndex]);
  }

  const hourTexts = counts.flatMap((count, index) => (count > 0 ? [describeCount(formatHour(index), count)] : []));
  const weekdayPeakTexts = rows.flatMap((row, rowIndex) =>
    Math.max(...row.counts) > 0 ? [describeCell({ rowIndex, hourIndex: findPeakIndex(row.counts) }, 'weekday')] : [],
  );
  const labels = hours.map((hour, index) => ({
    x: ((index + 0.5) * width) / hours.length,
    text: formatAxisHour(hour, formatter),
  }));

  return (
    <Card>
      <Row justify="space-between" wraps style={styles.header}>
        <Text variant="strong" role="heading">
          {t('stats.busiestHours')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {describeSelection()}
        </Text>
      </Row>
      <Column style={{ marginStart: weekdayWidth }}>
        <HourBars
          width={width}
          counts={counts}
          selectedIndex={hourIndex}
          summary={t('stats.hourSummary', { values: formatter.formatList(hourTexts) })}
          onSelect={(index) => {
            setTouchedHourIndex(index);
            setTouchedCell(null);
          }}
        />
        <AxisLabels labels={selectFittingLabels(labels, width, MIN_LABEL_SPACING)} />
      </Column>
      <Row gap="none">
        <View aria-hidden style={{ width: weekdayWidth }}>
          {rows.map(({ weekday }) => (
            <Column key={weekday} justify="center" style={styles.weekday}>
              <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={CHART_FONT_SCALE}>
                {formatter.formatWeekday(weekday, 'weekdayShort')}
              </Text>
            </Column>
          ))}
        </View>
        <Heatmap
          width={width}
          rows={rows.map((row) => row.counts)}
          selectedCell={touchedCell}
          summary={t('stats.heatmapSummary', { values: formatter.formatList(weekdayPeakTexts) })}
          onSelect={(cell) => {
            setTouchedHourIndex(cell.hourIndex);
            setTouchedCell(cell);
          }}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm, rowGap: 0 },
  weekday: { height: HEATMAP_ROW_HEIGHT },
});
