import type { Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentEventsQuery, useMessageLogsQuery } from '../../api/appointment-history';
import { combineQueries, ListCard, ListSkeleton, QueryContent, Sheet } from '../ui';
import { EventRow, MessageLogRow } from './HistoryRows';

/** Who changed what and when, with the messages sent, newest first. */
export function AppointmentHistorySheet({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const historyQuery = combineQueries({
    events: useAppointmentEventsQuery(appointment.id),
    logs: useMessageLogsQuery(appointment),
  });

  return (
    <Sheet title={t('notifications.history.title')} subtitle={appointment.customer_name ?? t('common.walkIn')}>
      <QueryContent query={historyQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {({ events, logs }) => (
          <ListCard>
            {[...logs, ...events]
              .sort((first, second) => second.created_at - first.created_at)
              .map((item) =>
                'channel' in item ? (
                  <MessageLogRow key={item.id} log={item} />
                ) : (
                  <EventRow key={item.id} event={item} />
                ),
              )}
          </ListCard>
        )}
      </QueryContent>
    </Sheet>
  );
}
