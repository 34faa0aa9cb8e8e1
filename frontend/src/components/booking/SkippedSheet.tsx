import type { OccurrencePreview } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, useCloseSheet } from '../ui';
import { OccurrenceList } from './OccurrenceList';

/** Lists the occurrences that a saved series left out, or that an edit left unchanged. */
export function SkippedSheet({ skipped, isEdit }: { skipped: OccurrencePreview[]; isEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  return (
    <Sheet
      title={t('booking.series.skippedTitle', { count: skipped.length })}
      footer={<Button label={t('common.actions.done')} onPress={close} />}
    >
      <Text color="textSecondary">{t(isEdit ? 'booking.series.skippedEdit' : 'booking.series.skippedCreation')}</Text>
      <OccurrenceList occurrences={skipped} />
    </Sheet>
  );
}
