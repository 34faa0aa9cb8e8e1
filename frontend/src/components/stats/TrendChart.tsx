import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { useColors } from '../../theme';
import { Text } from '../ui';
import { clampValue, findPeakIndex, selectFittingLabels } from './chart-layout';
import { AxisLabels, CHART_FONT_SCALE, ChartCanvas, useChartWidth } from './ChartCanvas';

const HEIGHT = 104;
const TOP_INSET = 26;
const BASELINE_Y = HEIGHT - 6;
const SIDE_INSET = 12;
const MIN_LABEL_SPACING = 26;
const LABEL_CHARACTER_WIDTH = 5.5;

interface TrendChartProps {
  /** One for each position on the axis. */
  axisLabels: readonly string[];
  /** Shorter than `axisLabels` when the line ends early. */
  values: readonly number[];
  previousValues: readonly number[];
  /** The text shown at a touched point. */
  describePoint: (index: number) => string;
  summary: string;
}

/** A line over a filled area, with the previous period dashed. The peak is marked until a point is touched. */
export function TrendChart({ axisLabels, values, previousValues, describePoint, summary }: TrendChartProps): ReactNode {
  const colors = useColors();
  const width = useChartWidth();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const shownPrevious = previousValues.slice(0, axisLabels.length);
  const maxValue = Math.max(1, ...values, ...shownPrevious);
  const spacing = (width - 2 * SIDE_INSET) / Math.max(1, axisLabels.length - 1);
  const getX = (index: number): number => SIDE_INSET + index * spacing;
  const getY = (value: number): number => BASELINE_Y - (value / maxValue) * (BASELINE_Y - TOP_INSET);
  const toPoints = (series: readonly number[]): string =>
    series.map((value, index) => `${getX(index)},${getY(value)}`).join(' ');

  const selectedIndex = touchedIndex ?? findPeakIndex(values);
  const selectedValue = values[selectedIndex];
  const selectedX = getX(selectedIndex);
  const labels = axisLabels.map((text, index) => ({ x: getX(index), text }));
  const labelSpacing = Math.max(MIN_LABEL_SPACING, ...axisLabels.map((text) => text.length * LABEL_CHARACTER_WIDTH));

  return (
    <View>
      <ChartCanvas
        width={width}
        height={HEIGHT}
        summary={summary}
        onTouch={(x) => setTouchedIndex(clampValue(Math.round((x - SIDE_INSET) / spacing), 0, values.length - 1))}
      >
        <Line x1={SIDE_INSET} x2={width - SIDE_INSET} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.divider} />
        {selectedValue !== undefined && (
          <Polygon
            points={`${SIDE_INSET},${BASELINE_Y} ${toPoints(values)} ${getX(values.length - 1)},${BASELINE_Y}`}
            fill={colors.accent}
            fillOpacity={0.1}
          />
        )}
        {shownPrevious.some((value) => value > 0) && (
          <Polyline
            points={toPoints(shownPrevious)}
            fill="none"
            stroke={colors.inputBorder}
            strokeWidth={1.5}
            strokeDasharray="3 4"
          />
        )}
        {selectedValue !== undefined && (
          <>
            <Line
              x1={selectedX}
              x2={selectedX}
              y1={TOP_INSET - 6}
              y2={BASELINE_Y}
              stroke={colors.accent}
              strokeOpacity={0.3}
            />
            <Polyline
              points={toPoints(values)}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle
              cx={selectedX}
              cy={getY(selectedValue)}
              r={5}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        )}
      </ChartCanvas>
      <AxisLabels labels={selectFittingLabels(labels, width, labelSpacing)} />
      {selectedValue !== undefined && (
        // The two spacers keep the text over its point without letting it leave the chart.
        <View aria-hidden style={styles.readout}>
          <View style={{ flex: selectedX }} />
          <Text variant="secondary" weight="semiBold" isTabular maxFontSizeMultiplier={CHART_FONT_SCALE}>
            {describePoint(selectedIndex)}
          </Text>
          <View style={{ flex: width - selectedX }} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { position: 'absolute', top: 0, width: '100%', flexDirection: 'row', pointerEvents: 'none' },
});
