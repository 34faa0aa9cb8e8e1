import { getNoShowPercent, toPercent, type StatsTotals } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { ListCard } from '../ui';
import { MeterRow } from './MeterRow';

export function BookingRates({ totals, workingMin }: { totals: StatsTotals; workingMin: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDuration } = useFormatter();
  const { booked_min, booking_count, online_booking_count, no_show_count, no_show_minor } = totals;
  const getMeter = (percent: number): { percent: number; value: string } => ({
    percent,
    value: t('stats.percent', { percent }),
  });

  return (
    <ListCard>
      <MeterRow
        title={t('stats.bookedShare')}
        detail={t('stats.bookedShareDetail', {
          booked: formatDuration(booked_min),
          working: formatDuration(workingMin),
        })}
        // Bookings outside working hours can exceed the working time.
        {...getMeter(toPercent(booked_min, Math.max(booked_min, workingMin)))}
      />
      <MeterRow
        title={t('stats.noShowRate')}
        detail={
          no_show_count === 0
            ? t('stats.noNoShows')
            : t('stats.noShowDetail', { count: no_show_count, amount: formatMoney(no_show_minor) })
        }
        color="danger"
        {...getMeter(getNoShowPercent(totals))}
      />
      <MeterRow
        title={t('stats.onlineShare')}
        detail={t('stats.onlineShareDetail', {
          online: online_booking_count,
          inShop: booking_count - online_booking_count,
        })}
        {...getMeter(toPercent(online_booking_count, booking_count))}
      />
    </ListCard>
  );
}
