import { getPeriod, getPreviousPeriod, type Period, type PeriodUnit } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAbsencesQuery } from '../../api/absences';
import { useServicesQuery } from '../../api/catalog';
import { useSalesListener } from '../../api/sales';
import { useDailyStatsQuery } from '../../api/stats';
import { useTimeBlocksQuery } from '../../api/time-blocks';
import { useWorkersQuery } from '../../api/workers';
import { PeriodStepper } from '../../components/stats/PeriodStepper';
import { ReportSkeleton } from '../../components/stats/ReportSkeleton';
import { StatsReport } from '../../components/stats/StatsReport';
import { WorkerFilter } from '../../components/stats/WorkerFilter';
import { Button, Column, combineQueries, QueryContent, Row, Screen, SegmentedControl, Text } from '../../components/ui';
import { useCurrentMinute, useToday } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import { useShopNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';

const PERIOD_UNITS: readonly PeriodUnit[] = ['day', 'week', 'month'];

function MoneyLinks({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const linkProps = { variant: 'secondary', isCompact: true, style: styles.link } as const;
  const date = period.unit === 'day' ? period.firstDate : undefined;
  return (
    <Row wraps>
      <Button
        {...linkProps}
        icon="receipt-outline"
        label={t('sales.day.title')}
        onPress={() => navigation.navigate('Payments', { date })}
      />
      <Button
        {...linkProps}
        icon="wallet-outline"
        label={t('stats.earnings.title')}
        onPress={() => navigation.navigate('Earnings')}
      />
    </Row>
  );
}

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const now = useCurrentMinute();
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('day');
  // Null follows today, so that the screen moves on at midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [workerId, setWorkerId] = useState<string | null>(null);
  const period = getPeriod(unit, selectedDate ?? today, shop.week_start);
  const statsQuery = combineQueries({
    days: useDailyStatsQuery(period),
    previousDays: useDailyStatsQuery(getPreviousPeriod(period)),
    workers: useWorkersQuery(),
    services: useServicesQuery(),
    absences: useAbsencesQuery(period.firstDate, period.lastDate),
    timeBlocks: useTimeBlocksQuery(period.firstDate, period.lastDate),
  });
  useSalesListener();

  function selectDate(date: string): void {
    setSelectedDate(getPeriod(unit, date, shop.week_start).lastDate >= today ? null : date);
  }

  // The filters wrap under a long title, which the title bar of `Screen` does not allow.
  const toolbar = (
    <>
      <Row gap="md" wraps style={styles.header}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
          {t('common.tabs.Stats')}
        </Text>
        <Row style={styles.filters}>
          <Column isFlexible>
            <PeriodStepper period={period} onSelectDate={selectDate} />
          </Column>
          <WorkerFilter workerId={workerId} onSelect={setWorkerId} />
        </Row>
      </Row>
      <SegmentedControl
        label={t('stats.period')}
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`stats.units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
    </>
  );

  return (
    <Screen toolbar={toolbar} onRefresh={statsQuery.refetch}>
      <QueryContent query={statsQuery} skeleton={<ReportSkeleton bodyHeights={[130, 210]} />}>
        {({ days, previousDays, services, ...schedule }) => (
          <StatsReport
            key={`${unit} ${period.firstDate} ${workerId ?? ''}`}
            query={{ shop, now, period, workerId, days, previousDays }}
            schedule={schedule}
            services={services}
            links={<MoneyLinks period={period} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.xs, alignContent: 'center', rowGap: SPACING.xs },
  // A fixed basis keeps the arrows in place while the period's label changes length.
  filters: { flexGrow: 1, flexShrink: 1, flexBasis: 272 },
  link: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
});
