import {
  compareWithPreviousPeriod,
  getAverageTicket,
  getHourlyBookings,
  getTrend,
  sumDailyStats,
  sumWorkingMinutes,
  type Service,
  type StatsQuery,
  type TeamSchedule,
  type Worker,
} from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { useShopNavigation } from '../../navigation/routes';
import { EmptyState } from '../ui';
import { BookingRates } from './BookingRates';
import { BusiestHoursCard } from './BusiestHoursCard';
import { TopServices, TopWorkers } from './Rankings';
import { TrendCard } from './TrendCard';

interface StatsReportProps {
  query: StatsQuery;
  schedule: TeamSchedule & { workers: readonly Worker[] };
  services: readonly Service[];
  /** Shown under the revenue, or above the empty state. */
  links: ReactNode;
}

export function StatsReport({ query, schedule, services, links }: StatsReportProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useShopNavigation();
  const { days, workerId, period } = query;
  const totals = sumDailyStats(days, workerId);

  if (totals.booking_count === 0) {
    const openSchedule = (): void => navigation.navigate('Tabs', { screen: 'Schedule' });
    return (
      <>
        {links}
        <EmptyState
          illustration="chart"
          title={t('stats.empty.title')}
          message={t('stats.empty.message')}
          action={{ label: t('stats.empty.action'), onPress: openSchedule }}
        />
      </>
    );
  }

  const { isInProgress, revenue, bookings } = compareWithPreviousPeriod(query);
  const trendProps = { unit: period.unit, trend: getTrend(query), isInProgress };
  const completed = t('stats.completedCount', { count: totals.completed_count });
  const averageTicket = t('stats.averageTicket', { amount: formatMoney(getAverageTicket(totals)) });
  const extras = t('stats.extras', {
    products: formatMoney(totals.products_minor),
    tips: formatMoney(totals.tip_minor),
  });
  const cancelled = t('stats.cancelledCount', { count: totals.cancelled_count });
  const progress = t('stats.bookingProgress', {
    past: bookings.current,
    upcoming: totals.booking_count - bookings.current,
  });

  return (
    <>
      <TrendCard
        {...trendProps}
        title={t('stats.revenue')}
        total={totals.revenue_minor}
        detail={joinDetails(completed, averageTicket)}
        footnote={totals.products_minor + totals.tip_minor > 0 ? extras : undefined}
        change={revenue}
        getValue={(point) => (point.isUpcoming ? null : point.revenueMinor)}
        formatValue={formatMoney}
      />
      {links}
      <BusiestHoursCard {...getHourlyBookings(query)} />
      {workerId === null && <TopWorkers days={days} workers={schedule.workers} />}
      <TopServices totals={totals} services={services} />
      <TrendCard
        {...trendProps}
        title={t('stats.bookings')}
        total={totals.booking_count}
        detail={joinDetails(isInProgress && progress, cancelled)}
        change={bookings}
        getValue={(point) => point.bookingCount}
        formatValue={String}
      />
      <BookingRates totals={totals} workingMin={sumWorkingMinutes(query, schedule)} />
    </>
  );
}
