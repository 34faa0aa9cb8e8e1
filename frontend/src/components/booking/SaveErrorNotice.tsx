import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/error-messages';
import { joinDetails } from '../../i18n/join-details';
import { Notice } from '../ui';
import { getCurrentAppointment } from './refusal-details';
import { useBookingText } from './use-booking-text';

const NOTE_PREVIEW_LENGTH = 120;

/** Why a save was refused. For an outdated copy it adds the appointment's current values. */
export function SaveErrorNotice({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  const text = useBookingText();
  const current = getCurrentAppointment(error);
  if (current === undefined) return <Notice message={getErrorMessage(error)} />;

  const values = joinDetails(
    text.getCustomerName(current),
    text.formatStart(current.start),
    text.getWorkerName(current.worker_id),
    text.formatServices(current),
    t(`common.status.${current.status}`),
    current.notes.slice(0, NOTE_PREVIEW_LENGTH),
  );
  return <Notice tone="warning" message={`${getErrorMessage(error)}\n${t('booking.currentValues', { values })}`} />;
}
