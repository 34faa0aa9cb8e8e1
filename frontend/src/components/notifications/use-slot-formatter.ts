import type { AppointmentState } from '@chairday/domain';
import { useTranslation } from 'react-i18next';
import { useBookingText } from '../booking/use-booking-text';

/** Formats "Tomorrow, 12:00 with Lena". The worker is left out until the team has loaded. */
export function useSlotFormatter(): (slot: Pick<AppointmentState, 'start' | 'worker_id'>) => string {
  const { t } = useTranslation();
  const { formatStart, getWorkerName } = useBookingText();
  return ({ start, worker_id }) => {
    const time = formatStart(start);
    const worker = getWorkerName(worker_id);
    return worker === '' ? time : t('notifications.timeWithWorker', { time, worker });
  };
}
