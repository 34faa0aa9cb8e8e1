import { previewSeries, toDate, type OverridableViolation } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeriesAvailabilityQuery } from '../../api/availability';
import { useShop } from '../../hooks/use-shop';
import { joinDetails } from '../../i18n/join-details';
import { Button, ListSkeleton, QueryContent, Sheet, useCloseSheet } from '../ui';
import { OccurrenceList } from './OccurrenceList';
import { useBookingText } from './use-booking-text';
import { useAssignmentQuery, type SlotCriteria } from './use-assignment-query';

interface SeriesPreviewSheetProps {
  criteria: SlotCriteria & { workerId: string };
  /** Ascending and not empty. */
  starts: number[];
  intervalWeeks: number;
  overrides: OverridableViolation[];
  onConfirm: () => void;
}

export function SeriesPreviewSheet({
  criteria,
  starts,
  intervalWeeks,
  overrides,
  onConfirm,
}: SeriesPreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatInterval, getWorkerName } = useBookingText();
  const { timezone } = useShop();
  const close = useCloseSheet();
  const dates = starts.map((start) => toDate(start, timezone));
  const query = useAssignmentQuery(criteria, useSeriesAvailabilityQuery(criteria.workerId, dates));
  const occurrences = query.data && previewSeries(query.data, starts, overrides);
  const count = occurrences?.filter((occurrence) => occurrence.violation === null).length ?? starts.length;

  function confirm(): void {
    close();
    onConfirm();
  }

  return (
    <Sheet
      title={t('booking.series.preview')}
      subtitle={joinDetails(
        formatInterval(intervalWeeks),
        t('booking.detail.withWorker', { name: getWorkerName(criteria.workerId) }),
      )}
      footer={
        <Button
          label={t('booking.series.book', { count })}
          isDisabled={occurrences === undefined || count === 0}
          requiresConnection
          onPress={confirm}
        />
      }
    >
      <QueryContent
        query={{ ...query, data: occurrences }}
        skeleton={<ListSkeleton rowCount={Math.min(starts.length, 10)} />}
      >
        {(data) => <OccurrenceList occurrences={data} />}
      </QueryContent>
    </Sheet>
  );
}
