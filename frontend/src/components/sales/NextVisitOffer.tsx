import {
  addDays,
  findFreeSlots,
  findNextVisitSlot,
  getNextVisitDate,
  isOffered,
  toDate,
  toMinuteOfDay,
  type Appointment,
  type Customer,
} from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAvailabilityQuery } from '../../api/availability';
import { useServicesQuery } from '../../api/catalog';
import { useCustomerQuery, useCustomerVisitsQuery } from '../../api/customers';
import { useCurrentMinute, useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { NewAppointmentSheet } from '../booking/NewAppointmentSheet';
import { Chip, combineQueries, ListCard, ListRow, ListSkeleton, openSheet } from '../ui';

/** Enough to pass a weekend or two days off. */
const SEARCH_DAY_COUNT = 3;

function useVisitTimeFormatter(): (start: number) => string {
  const { formatDay, formatTime } = useFormatter();
  const { timezone } = useShop();
  const today = useToday();
  return (start) => `${formatDay(toDate(start, timezone), today)} ${formatTime(start)}`;
}

function OfferCard({ appointment, customer }: { appointment: Appointment; customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const formatVisitTime = useVisitTimeFormatter();
  const timeZone = useShop().timezone;
  const now = useCurrentMinute();
  const intervalDays = customer.summary.usual_interval_days;
  const firstDate = getNextVisitDate(appointment.date, intervalDays, toDate(now, timeZone));
  const { data, error } = combineQueries({
    schedule: useAvailabilityQuery(firstDate, addDays(firstDate, SEARCH_DAY_COUNT - 1)),
    services: useServicesQuery(),
  });
  // After a failed read the offer names only the date, and the booking form finds the slots.
  if (data === undefined && !error) return <ListSkeleton rowCount={1} />;

  const schedule = data?.schedule;
  const services = (data?.services ?? []).filter(
    (service) => isOffered(service) && appointment.services.some((booked) => booked.service_id === service.id),
  );
  const worker = schedule?.workers.find(({ id, active }) => active && id === appointment.worker_id);
  const search = { timeZone, now, services, firstDate, dayCount: SEARCH_DAY_COUNT, excludedAppointmentId: null };
  const slots = schedule && worker ? findFreeSlots({ ...schedule, ...search, worker }) : [];
  const start = findNextVisitSlot(slots, appointment.start, timeZone);
  const date = start === null ? firstDate : toDate(start, timeZone);

  function describeOffer(): string {
    if (start === null) return t('sales.nextVisit.due', { date: formatDate(date, 'medium') });
    const isUsualTime = toMinuteOfDay(start, timeZone) === toMinuteOfDay(appointment.start, timeZone);
    const isUsual = intervalDays !== null && date === firstDate && isUsualTime;
    return t(isUsual ? 'sales.nextVisit.freeAsUsual' : 'sales.nextVisit.free', { time: formatVisitTime(start) });
  }

  function openBookingSheet(): void {
    const serviceIds = services.map((service) => service.id);
    openSheet(
      <NewAppointmentSheet
        date={date}
        start={start ?? undefined}
        workerId={worker?.id}
        customerId={customer.id}
        serviceIds={serviceIds}
      />,
    );
  }

  return (
    <ListCard>
      <ListRow
        icon="repeat"
        title={t('sales.nextVisit.title')}
        subtitle={describeOffer()}
        action={
          <Chip
            label={t('sales.nextVisit.book')}
            aria-label={t('sales.nextVisit.title')}
            requiresConnection
            onPress={openBookingSheet}
          />
        }
      />
    </ListCard>
  );
}

function CustomerNextVisit({ appointment, customerId }: { appointment: Appointment; customerId: string }): ReactNode {
  const { t } = useTranslation();
  const formatVisitTime = useVisitTimeFormatter();
  const { data, error } = combineQueries({
    customer: useCustomerQuery(customerId),
    upcomingVisits: useCustomerVisitsQuery(customerId, 'upcoming'),
  });
  if (data === undefined) return !error && <ListSkeleton rowCount={1} />;

  // Not `summary.next_visit_at`, which names `appointment` itself while it is in progress.
  const [nextVisit] = data.upcomingVisits;
  if (nextVisit === undefined) return <OfferCard appointment={appointment} customer={data.customer} />;
  return (
    <ListCard>
      <ListRow icon="checkmark" title={t('sales.nextVisit.booked')} subtitle={formatVisitTime(nextVisit.start)} />
    </ListCard>
  );
}

/** Offers a free slot at the customer's usual interval, or shows the visit that is already booked. */
export function NextVisitOffer({ appointment }: { appointment: Appointment }): ReactNode {
  const { customer_id } = appointment;
  return customer_id !== null && <CustomerNextVisit appointment={appointment} customerId={customer_id} />;
}
