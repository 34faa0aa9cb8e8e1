import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute, useToday } from '../../hooks/use-clock';
import { Chip, Row } from '../ui';
import { selectStart } from './booking-draft';
import type { BookingForm } from './use-booking-form';

/** Selects the current minute, for a customer who arrives late or early. Renders only for an appointment of today. */
export function StartNowChip({ form: { draft, criteria, editDraft } }: { form: BookingForm }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const today = useToday();
  if (criteria.edited?.date !== today || criteria.movesFollowing) return null;

  return (
    <Row>
      <Chip
        icon="time-outline"
        label={t('booking.when.startNow')}
        isSelected={draft.time?.origin === 'now'}
        onPress={() => editDraft((latest) => selectStart({ ...latest, date: today }, now, 'now'))}
      />
    </Row>
  );
}
