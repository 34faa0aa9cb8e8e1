import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';
import { useIsRtl } from '../../i18n/language-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme';
import { Text } from '../ui';

const SCRUB_THRESHOLD = 8;
const AXIS_LABEL_WIDTH = 64;
export const CHART_FONT_SCALE = 1.2;

/** The width inside a `Card` on a `Screen`. It is known before layout, so a chart draws in the first frame. */
export function useChartWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * (SPACING.screen + SPACING.lg);
}

interface ChartCanvasProps {
  width: number;
  height: number;
  /** What a screen reader says for the chart. */
  summary: string;
  /** Called for a tap and during a sideways drag, with `x` measured from the start edge. */
  onTouch: (x: number, y: number) => void;
  /** SVG shapes, laid out left to right. The canvas mirrors them in Arabic. */
  children: ReactNode;
}

export function ChartCanvas({ width, height, summary, onTouch, children }: ChartCanvasProps): ReactNode {
  const isRtl = useIsRtl();
  const reportTouch = ({ x, y }: { x: number; y: number }): void => onTouch(isRtl ? width - x : x, y);
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
    .failOffsetY([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
    .onUpdate(reportTouch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SCRUB_THRESHOLD).onStart(reportTouch);

  return (
    <GestureDetector gesture={Gesture.Race(scrub, tap)} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} collapsable={false} style={{ width, height }}>
        <Svg width={width} height={height}>
          <G transform={isRtl ? `matrix(-1 0 0 1 ${width} 0)` : undefined}>{children}</G>
        </Svg>
      </View>
    </GestureDetector>
  );
}

/** Labels are native text, because SVG text does not join Arabic letters. `x` is a label's centre. */
export function AxisLabels({ labels }: { labels: readonly { x: number; text: string }[] }): ReactNode {
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map(({ x, text }) => (
        <Text
          key={x}
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={CHART_FONT_SCALE}
          style={[styles.label, { start: x - AXIS_LABEL_WIDTH / 2 }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 22 },
  label: { position: 'absolute', top: SPACING.xs, width: AXIS_LABEL_WIDTH },
});
