import { toDate } from '@chairday/domain';
import { useTranslation } from 'react-i18next';
import { useWorkersQuery } from '../../api/workers';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';

interface InstantFormatter {
  /** "Yesterday 10:15" */
  formatInstant: (instant: number) => string;
  /** "Tomorrow 12:00 with Lena" */
  formatSlot: (slot: { start: number; worker_id: string }) => string;
}

export function useInstantFormatter(): InstantFormatter {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const { timezone } = useShop();
  const today = useToday();
  const { data: workers } = useWorkersQuery();

  function formatInstant(instant: number): string {
    return t('notifications.dayAndTime', {
      day: formatDay(toDate(instant, timezone), today),
      time: formatTime(instant),
    });
  }

  return {
    formatInstant,
    formatSlot({ start, worker_id }) {
      const worker = workers?.find(({ id }) => id === worker_id)?.name;
      const time = formatInstant(start);
      return worker === undefined ? time : t('notifications.timeWithWorker', { time, worker });
    },
  };
}
