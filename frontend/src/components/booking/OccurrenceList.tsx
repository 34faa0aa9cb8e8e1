import type { OccurrencePreview } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, ListRow } from '../ui';
import { describeViolations } from './ask-to-override';
import { useBookingText } from './use-booking-text';

export function OccurrenceList({ occurrences }: { occurrences: readonly OccurrencePreview[] }): ReactNode {
  const { t } = useTranslation();
  const { formatStart } = useBookingText();
  return (
    <ListCard>
      {occurrences.map(({ start, violation }) =>
        violation === null ? (
          <ListRow key={start} icon="checkmark" title={formatStart(start)} />
        ) : (
          <ListRow
            key={start}
            icon="close"
            tone="warning"
            title={formatStart(start)}
            subtitle={describeViolations([violation])}
            trailing={<Badge tone="warning" label={t('booking.series.skipped')} />}
          />
        ),
      )}
    </ListCard>
  );
}
