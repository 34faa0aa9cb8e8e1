import { countDaysBetween, toDate, type Appointment, type CustomerSummary } from '@chairday/domain';
import { useTranslation } from 'react-i18next';
import { useWorkersQuery } from '../../api/workers';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { useAppointmentText } from '../schedule/use-appointment-text';

interface BookingText {
  /** "Today, 10:15" or "Thu 14 Jan, 10:15". */
  formatStart: (start: number) => string;
  /** The weekday alone within the coming week, and otherwise the date. */
  formatShortDay: (date: string) => string;
  formatServices: (appointment: Appointment) => string;
  formatInterval: (intervalWeeks: number) => string;
  formatLastVisit: (summary: CustomerSummary) => string;
  getCustomerName: (appointment: Appointment) => string;
  getWorkerName: (workerId: string) => string;
}

export function useBookingText(): BookingText {
  const { t } = useTranslation();
  const { formatDate, formatDay, formatList, formatTime } = useFormatter();
  const { timezone } = useShop();
  const today = useToday();
  const { data: workers = [] } = useWorkersQuery();
  const { formatServices, getCustomerName } = useAppointmentText(workers);

  return {
    formatStart: (start) => formatList([formatDay(toDate(start, timezone), today), formatTime(start)]),
    formatServices,
    getCustomerName,
    getWorkerName: (workerId) => workers.find((worker) => worker.id === workerId)?.name ?? '',
    formatInterval: (count) => (count === 1 ? t('booking.repeat.weekly') : t('booking.repeat.everyWeeks', { count })),
    formatShortDay(date) {
      const dayCount = countDaysBetween(today, date);
      if (dayCount === 0) return t('booking.today');
      return formatDate(date, dayCount > 0 && dayCount < 7 ? 'weekdayShort' : 'short');
    },
    formatLastVisit({ last_visit_at }) {
      if (last_visit_at === null) return t('booking.customer.noVisits');
      const dayCount = countDaysBetween(toDate(last_visit_at, timezone), today);
      if (dayCount <= 0) return t('booking.customer.visitedToday');
      if (dayCount < 14) return t('booking.customer.visitedDaysAgo', { count: dayCount });
      if (dayCount < 84) return t('booking.customer.visitedWeeksAgo', { count: Math.floor(dayCount / 7) });
      return t('booking.customer.visitedMonthsAgo', { count: Math.round(dayCount / 30) });
    },
  };
}
