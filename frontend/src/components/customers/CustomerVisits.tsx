import type { Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerVisitsQuery } from '../../api/customers';
import { useWorkersQuery } from '../../api/workers';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { AppointmentDetailSheet } from '../appointment/AppointmentDetailSheet';
import { StatusBadge } from '../appointment/StatusBadge';
import { ListCard, ListRow, ListSkeleton, openSheet, QueryContent, Section, Text } from '../ui';
import { LoadMoreButton } from './LoadMoreButton';

function VisitRow({ appointment }: { appointment: Appointment }): ReactNode {
  const { formatDay, formatList, formatMoney, formatTime } = useFormatter();
  const today = useToday();
  const worker = useWorkersQuery().data?.find(({ id }) => id === appointment.worker_id);
  const price = (
    <Text variant="strong" color="accentText" isTabular>
      {formatMoney(appointment.price_minor)}
    </Text>
  );
  return (
    <ListRow
      title={joinDetails(formatDay(appointment.date, today), formatTime(appointment.start))}
      subtitle={joinDetails(formatList(appointment.services.map(({ name }) => name)), worker?.name)}
      trailing={appointment.status === 'completed' ? price : <StatusBadge status={appointment.status} />}
      onPress={() => openSheet(<AppointmentDetailSheet appointmentId={appointment.id} />)}
    />
  );
}

function VisitCard({ appointments }: { appointments: Appointment[] }): ReactNode {
  return (
    <ListCard>
      {appointments.map((appointment) => (
        <VisitRow key={appointment.id} appointment={appointment} />
      ))}
    </ListCard>
  );
}

export function UpcomingVisits({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useCustomerVisitsQuery(customerId, 'upcoming');
  if (query.data === undefined || query.data.length === 0) return null;
  return (
    <Section title={t('customers.detail.upcoming')}>
      <VisitCard appointments={query.data} />
      <LoadMoreButton query={query} />
    </Section>
  );
}

export function VisitHistory({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useCustomerVisitsQuery(customerId, 'past');
  return (
    <Section title={t('customers.detail.history')}>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(appointments) =>
          appointments.length > 0 ? (
            <VisitCard appointments={appointments} />
          ) : (
            <ListCard>
              <ListRow icon="calendar-outline" tone="neutral" title={t('customers.detail.noVisits')} />
            </ListCard>
          )
        }
      </QueryContent>
      <LoadMoreButton query={query} />
    </Section>
  );
}
