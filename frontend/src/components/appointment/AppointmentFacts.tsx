import { isAwaitingPayment, MINUTE_MS, type Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute, useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { useBookingText } from '../booking/use-booking-text';
import { AppointmentHistoryRow } from '../notifications/AppointmentHistoryRow';
import { ListCard, ListRow, Text } from '../ui';
import { CustomerProfileRow } from './CustomerProfileRow';
import { PaymentRow } from './PaymentRow';
import { SeriesRow } from './SeriesRow';
import { StatusBadge } from './StatusBadge';

interface AppointmentFactsProps {
  appointment: Appointment;
  onSelectOccurrence: (appointmentId: string) => void;
}

export function AppointmentFacts({ appointment, onSelectOccurrence }: AppointmentFactsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDuration, formatList, formatMoney, formatTimeRange } = useFormatter();
  const { formatServices, getWorkerName } = useBookingText();
  const now = useCurrentMinute();
  const today = useToday();
  const { date, start, end, status, source, notes, series_id, customer_id } = appointment;
  const workerName = getWorkerName(appointment.worker_id);

  return (
    <ListCard>
      <ListRow
        icon="time-outline"
        title={formatList([formatDay(date, today), formatTimeRange(appointment)])}
        subtitle={joinDetails(
          workerName && t('booking.detail.withWorker', { name: workerName }),
          source !== 'admin' && t('booking.detail.bookedOnline'),
        )}
        trailing={<StatusBadge status={status} />}
        maxLineCount={0}
      />
      <ListRow
        icon="cut-outline"
        title={formatServices(appointment)}
        subtitle={formatDuration((end - start) / MINUTE_MS)}
        trailing={
          <Text variant="strong" color="accentText" isTabular>
            {formatMoney(appointment.price_minor)}
          </Text>
        }
        maxLineCount={0}
      />
      {(status === 'completed' || isAwaitingPayment(appointment, now)) && <PaymentRow appointment={appointment} />}
      {series_id !== null && (
        <SeriesRow appointment={appointment} seriesId={series_id} onSelectOccurrence={onSelectOccurrence} />
      )}
      {notes !== '' && (
        <ListRow icon="document-text-outline" title={notes} subtitle={t('booking.note.title')} maxLineCount={0} />
      )}
      <AppointmentHistoryRow appointment={appointment} />
      {customer_id !== null && <CustomerProfileRow customerId={customer_id} />}
    </ListCard>
  );
}
