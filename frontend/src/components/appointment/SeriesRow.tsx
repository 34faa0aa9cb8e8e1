import { isActiveStatus, type Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeriesQuery } from '../../api/series';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { useBookingText } from '../booking/use-booking-text';
import { ListCard, ListRow, openSheet, QueryContent, Sheet, useCloseSheet } from '../ui';
import { StatusBadge } from './StatusBadge';

interface SeriesProps {
  seriesId: string;
  onSelectOccurrence: (appointmentId: string) => void;
}

function SeriesSheet({ seriesId, onSelectOccurrence }: SeriesProps): ReactNode {
  const { t } = useTranslation();
  const { formatInterval, formatStart, getWorkerName } = useBookingText();
  const close = useCloseSheet();
  const seriesQuery = useSeriesQuery(seriesId);
  return (
    <Sheet
      title={t('booking.series.title')}
      subtitle={seriesQuery.data && formatInterval(seriesQuery.data.interval_weeks)}
    >
      <QueryContent query={seriesQuery}>
        {({ occurrences }) => (
          <ListCard>
            {occurrences.map(({ id, start, status, worker_id }) => (
              <ListRow
                key={id}
                title={formatStart(start)}
                subtitle={t('booking.detail.withWorker', { name: getWorkerName(worker_id) })}
                trailing={<StatusBadge status={status} />}
                onPress={() => {
                  close();
                  onSelectOccurrence(id);
                }}
              />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </Sheet>
  );
}

export function SeriesRow({ appointment, ...props }: SeriesProps & { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatInterval } = useBookingText();
  const { data: series } = useSeriesQuery(props.seriesId);
  const occurrences = series?.occurrences ?? [];
  const position = occurrences.findIndex(({ id }) => id === appointment.id) + 1;
  const next = occurrences.slice(position).find(({ status }) => isActiveStatus(status));
  const subtitle = joinDetails(
    t('booking.series.position', { position, total: occurrences.length }),
    next && t('booking.series.next', { date: formatDate(next.date, 'short') }),
  );
  return (
    <ListRow
      icon="repeat"
      title={series ? formatInterval(series.interval_weeks) : t('booking.series.title')}
      subtitle={series ? subtitle : t('booking.series.seeDates')}
      onPress={() => openSheet(<SeriesSheet {...props} />)}
    />
  );
}
