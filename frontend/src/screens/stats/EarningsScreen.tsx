import {
  getPeriod,
  hasEarnings,
  listWorkerEarnings,
  sumBy,
  type DateRange,
  type Worker,
  type WorkerEarnings,
} from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDailyStatsQuery } from '../../api/stats';
import { useWorkersQuery } from '../../api/workers';
import { DateRangeFields } from '../../components/stats/DateRangeFields';
import { createEarningsCsv } from '../../components/stats/earnings-csv';
import { PeriodStepper } from '../../components/stats/PeriodStepper';
import { ReportSkeleton } from '../../components/stats/ReportSkeleton';
import { TotalCard } from '../../components/stats/TotalCard';
import { WorkerEarningsCard } from '../../components/stats/WorkerEarningsCard';
import {
  Button,
  combineQueries,
  EmptyState,
  QueryContent,
  Screen,
  SegmentedControl,
  showToast,
  Text,
} from '../../components/ui';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { useShopNavigation } from '../../navigation/routes';
import { useServices } from '../../services/app-services';

const RANGE_KINDS = ['week', 'month', 'custom'] as const;

function EarningsList({ earnings }: { earnings: WorkerEarnings<Worker>[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const payoutMinor = sumBy(earnings, (entry) => entry.payoutMinor);
  const tipMinor = sumBy(earnings, (entry) => entry.totals.tip_minor);
  const detail = t('stats.earnings.payoutDetail', {
    commission: formatMoney(payoutMinor - tipMinor),
    tips: formatMoney(tipMinor),
  });
  return (
    <>
      <TotalCard title={t('stats.earnings.teamPayout')} totalMinor={payoutMinor} detail={detail} />
      {earnings.map((entry) => (
        <WorkerEarningsCard key={entry.worker.id} {...entry} />
      ))}
      <Text variant="secondary" color="textSecondary">
        {t('stats.earnings.rateNote')}
      </Text>
    </>
  );
}

function ExportButton({ earnings, range }: { earnings: WorkerEarnings<Worker>[]; range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useShop();
  const { fileService } = useServices();

  async function shareEarnings(): Promise<void> {
    const fileName = `earnings-${range.firstDate}-${range.lastDate}.csv`;
    try {
      await fileService.shareCsvFile(fileName, createEarningsCsv(earnings, range, currency));
    } catch {
      showToast({ message: t('stats.earnings.exportFailed'), isError: true });
    }
  }

  return <Button icon="share-outline" label={t('stats.earnings.export')} onPress={() => void shareEarnings()} />;
}

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const { week_start } = useShop();
  const navigation = useShopNavigation();
  const [unit, setUnit] = useState<'week' | 'month'>('month');
  const [date, setDate] = useState(useToday());
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const period = getPeriod(unit, date, week_start);
  const range = customRange ?? period;
  const earningsQuery = combineQueries({ days: useDailyStatsQuery(range), workers: useWorkersQuery() });
  const earnings = listWorkerEarnings(earningsQuery.data?.days ?? [], earningsQuery.data?.workers ?? []);
  const hasFigures = earnings.some((entry) => hasEarnings(entry.totals));

  function selectRangeKind(kind: (typeof RANGE_KINDS)[number]): void {
    setCustomRange(kind === 'custom' ? range : null);
    if (kind !== 'custom') setUnit(kind);
  }

  const toolbar = (
    <>
      <SegmentedControl
        label={t('stats.period')}
        options={RANGE_KINDS.map((value) => ({ value, label: t(`stats.units.${value}`) }))}
        value={customRange ? 'custom' : unit}
        onChange={selectRangeKind}
      />
      {customRange ? (
        <DateRangeFields range={customRange} onChange={setCustomRange} />
      ) : (
        <PeriodStepper period={period} onSelectDate={setDate} />
      )}
    </>
  );

  return (
    <Screen
      title={t('stats.earnings.title')}
      toolbar={toolbar}
      footer={hasFigures && <ExportButton earnings={earnings} range={range} />}
      onRefresh={earningsQuery.refetch}
    >
      <QueryContent query={earningsQuery} skeleton={<ReportSkeleton bodyHeights={[14, 170]} />}>
        {() =>
          hasFigures ? (
            <EarningsList earnings={earnings} />
          ) : (
            <EmptyState
              illustration="receipt"
              title={t('stats.earnings.emptyTitle')}
              message={t('stats.earnings.emptyMessage')}
              action={{
                label: t('stats.empty.action'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Schedule' }),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
