import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormatter } from '../../hooks/use-formatter';
import { RADIUS, SPACING, useColors } from '../../theme';
import { TimeBlockSheet } from '../hours/TimeBlockSheet';
import { openSheet, Text, Touchable } from '../ui';
import { CARD_INSET } from './AppointmentCard';
import type { ColumnLayout } from './day-layout';
import { getVerticalFrame, MAX_TEXT_SCALE, type TimelineMetrics } from './timeline-metrics';

const HATCH_SPACING = 10;

interface BlockCardProps {
  layout: ColumnLayout['blocks'][number];
  workerName: string;
  metrics: TimelineMetrics;
}

function createHatchPath(width: number, height: number): string {
  const lineCount = Math.ceil((width + height) / HATCH_SPACING);
  return Array.from({ length: lineCount }, (_, index) => `M0 ${index * HATCH_SPACING}l${width} ${-width}`).join('');
}

export function BlockCard({ layout, workerName, metrics }: BlockCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatList, formatTimeRange } = useFormatter();
  const colors = useColors();
  const { block } = layout;
  const { top, height } = getVerticalFrame(metrics, layout);
  const width = metrics.columnWidth - 2 * CARD_INSET;
  const title = block.reason === '' ? t('schedule.blocked') : block.reason;
  if (height === 0) return null;

  return (
    <Touchable
      aria-label={formatList([title, formatTimeRange(block), workerName])}
      onPress={() => openSheet(<TimeBlockSheet block={block} />)}
      style={[styles.block, { top, width, height }]}
    >
      <Svg width={width} height={height} style={styles.hatch}>
        <Path d={createHatchPath(width, height)} stroke={colors.divider} strokeWidth={2} />
      </Svg>
      <Text
        variant="secondary"
        weight="semiBold"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', start: CARD_INSET, borderRadius: RADIUS.small, overflow: 'hidden' },
  hatch: { position: 'absolute' },
  title: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs, fontSize: 12 },
});
