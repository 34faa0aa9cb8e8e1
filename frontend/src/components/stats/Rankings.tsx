import {
  rankServices,
  rankWorkers,
  toPercent,
  type DailyStats,
  type Service,
  type StatsTotals,
  type Worker,
} from '@chairday/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Avatar, ListCard, ListRow, Section, Text, TextButton } from '../ui';
import { MeterRow } from './MeterRow';

const TOP_ROW_COUNT = 5;

function RankingSection({ title, rows }: { title: string; rows: ReactElement[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? t('stats.showFewer') : t('stats.showAll', { total: rows.length });
  return (
    <Section
      title={title}
      action={
        rows.length > TOP_ROW_COUNT && <TextButton label={toggleLabel} onPress={() => setIsExpanded(!isExpanded)} />
      }
    >
      <ListCard>{isExpanded ? rows : rows.slice(0, TOP_ROW_COUNT)}</ListCard>
    </Section>
  );
}

export function TopWorkers({ days, workers }: { days: readonly DailyStats[]; workers: readonly Worker[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const rows = rankWorkers(days, workers).map(({ worker, totals }) => (
    <ListRow
      key={worker.id}
      title={worker.name}
      subtitle={t('stats.completedCount', { count: totals.completed_count })}
      leading={<Avatar name={worker.name} photoUrl={worker.photo_url} size={36} />}
      trailing={
        <Text variant="strong" color="accentText" isTabular>
          {formatMoney(totals.revenue_minor)}
        </Text>
      }
    />
  ));
  return <RankingSection title={t('stats.topWorkers')} rows={rows} />;
}

export function TopServices({ totals, services }: { totals: StatsTotals; services: readonly Service[] }): ReactNode {
  const { t } = useTranslation();
  const ranking = rankServices(totals, services);
  const rows = ranking.map(({ service, bookingCount }) => (
    <MeterRow
      key={service.id}
      title={service.name}
      value={t('stats.bookingCount', { count: bookingCount })}
      percent={toPercent(bookingCount, ranking[0]?.bookingCount ?? 0)}
    />
  ));
  return <RankingSection title={t('stats.topServices')} rows={rows} />;
}
