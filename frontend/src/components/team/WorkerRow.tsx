import { getWeekday, listClockRanges, type Absence, type Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentsQuery } from '../../api/appointments';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { formatClockRanges, formatDateRange } from '../hours/format-hours';
import { Avatar, Badge, ListRow } from '../ui';

interface WorkerRowProps {
  worker: Worker;
  /** The worker's absences that have not ended, the earliest first. */
  absences: Absence[];
  onPress: () => void;
}

export function WorkerRow({ worker, absences, onPress }: WorkerRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { data: appointments = [] } = useAppointmentsQuery(today);
  const count = appointments.filter(
    ({ worker_id, status }) => worker_id === worker.id && status !== 'cancelled',
  ).length;
  const currentAbsence = absences.find((absence) => absence.start_date <= today);
  const shownAbsence = currentAbsence ?? absences[0];

  function describeToday(): string {
    if (worker.service_ids.length === 0) return t('team.status.noServices');
    const ranges = listClockRanges(worker.working_hours, getWeekday(today));
    if (ranges.length === 0) return t('team.status.offToday');
    return formatClockRanges(formatter, ranges);
  }

  function renderBadge(): ReactNode {
    if (!worker.active) return <Badge label={t('team.inactive')} tone="neutral" />;
    return currentAbsence ? <Badge label={t('team.away')} tone="warning" /> : <Badge label={t('team.active')} />;
  }

  const dates = shownAbsence && formatDateRange(formatter, shownAbsence.start_date, shownAbsence.end_date, today);
  const todayLine = joinDetails(
    currentAbsence === undefined && describeToday(),
    count > 0 && t('team.status.booked', { count }),
  );
  const lines = [todayLine, dates && t('team.status.away', { dates })];
  return (
    <ListRow
      leading={<Avatar name={worker.name} photoUrl={worker.photo_url} size={44} />}
      title={worker.name}
      subtitle={worker.active ? lines.filter(Boolean).join('\n') : undefined}
      maxLineCount={4}
      trailing={renderBadge()}
      onPress={onPress}
    />
  );
}
