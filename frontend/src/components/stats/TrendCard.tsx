import type { Change, PeriodUnit, Trend, TrendPoint } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { SPACING, useColors } from '../../theme';
import { Badge, Card, Column, Row, Text } from '../ui';
import { formatAxisHour } from './chart-layout';
import { DisplayAmount } from './DisplayAmount';
import { TrendChart } from './TrendChart';

function ChangeBadge({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation();
  const size = { percent: Math.abs(percent) };
  const isUp = percent > 0;
  if (percent === 0) return <Badge tone="neutral" label={t('stats.change.none')} />;
  return (
    <View accessible role="img" aria-label={t(isUp ? 'stats.change.up' : 'stats.change.down', size)}>
      <Badge
        tone={isUp ? 'accent' : 'warning'}
        icon={isUp ? 'trending-up' : 'trending-down'}
        label={t('stats.percent', size)}
      />
    </View>
  );
}

function PreviousLegend({ text }: { text: string }): ReactNode {
  const colors = useColors();
  return (
    <Row>
      <Svg aria-hidden width={17} height={2}>
        <Line x1={0} x2={17} y1={1} y2={1} stroke={colors.inputBorder} strokeWidth={1.5} strokeDasharray="3 4" />
      </Svg>
      <Column isFlexible>
        <Text variant="secondary" color="textSecondary">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

interface TrendCardProps {
  title: string;
  total: number;
  detail: string;
  footnote?: string;
  unit: PeriodUnit;
  trend: Trend;
  change: Change;
  isInProgress: boolean;
  /** Null ends the line before `point`. */
  getValue: (point: TrendPoint) => number | null;
  formatValue: (value: number) => string;
}

/** A period's total, its change against the previous period, and its trend. */
export function TrendCard(props: TrendCardProps): ReactNode {
  const { title, total, detail, footnote, unit, trend, change, isInProgress, getValue, formatValue } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const values = trend.points.flatMap((point) => getValue(point) ?? []);
  const pointTexts = trend.points.map((point) => {
    const label =
      point.hour === null ? formatter.formatDate(point.date, 'medium') : formatter.formatMinuteOfDay(point.hour * 60);
    return joinDetails(label, formatValue(getValue(point) ?? 0));
  });
  const period = t(`stats.previousPeriod.${unit}`);
  const previous = formatValue(change.previous);
  const previousValues = trend.previousPoints.flatMap((point) => getValue(point) ?? []);

  function formatAxisLabel({ date, hour }: TrendPoint): string {
    if (hour !== null) return formatAxisHour(hour, formatter);
    return unit === 'week' ? formatter.formatDate(date, 'weekdayShort') : String(Number(date.slice(8)));
  }

  return (
    <Card>
      <Row justify="space-between" style={styles.header}>
        <Text variant="label" color="textSecondary" role="heading">
          {title}
        </Text>
        {change.percent !== null && <ChangeBadge percent={change.percent} />}
      </Row>
      <DisplayAmount
        value={formatValue(total)}
        aria-label={t('stats.labelledValue', { label: title, value: formatValue(total) })}
      />
      <Column gap="xs">
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
        <TrendChart
          axisLabels={trend.points.map(formatAxisLabel)}
          values={values}
          previousValues={previousValues}
          describePoint={(index) => pointTexts[index] ?? ''}
          summary={t('stats.trendSummary', { title, values: formatter.formatList(pointTexts.slice(0, values.length)) })}
        />
        {previousValues.some((value) => value > 0) && (
          <PreviousLegend
            text={
              isInProgress
                ? t('stats.previousByNow', { period, value: previous })
                : t('stats.labelledValue', { label: period, value: previous })
            }
          />
        )}
        {footnote !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {footnote}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 26, marginVertical: -SPACING.xs } });
