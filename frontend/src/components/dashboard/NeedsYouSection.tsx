import { LIMITS, type Appointment, type Worker } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentActions } from '../../hooks/use-appointment-actions';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { openAppointment } from '../schedule/open-appointment';
import { useAppointmentText } from '../schedule/use-appointment-text';
import { Button, ListCard, ListRow, openSheet, Section, TextButton } from '../ui';
import type { Agenda } from './day-overview';
import { UnmarkedSheet } from './UnmarkedSheet';

const COLLAPSED_REQUEST_COUNT = 2;

interface WorkersProps {
  workers: readonly Worker[];
}

function RequestRow({ appointment, workers }: WorkersProps & { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const { getCustomerName, formatServicesWithWorker } = useAppointmentText(workers);
  const { changeStatus } = useAppointmentActions();
  const today = useToday();
  const name = getCustomerName(appointment);
  const day = appointment.date !== today && formatDay(appointment.date, today);
  return (
    <ListRow
      title={t('dashboard.needsYou.request', { name, time: formatTime(appointment.start) })}
      subtitle={joinDetails(day, formatServicesWithWorker(appointment))}
      onPress={() => openAppointment(appointment.id)}
      action={
        <Button
          label={t('common.actions.confirm')}
          aria-label={t('dashboard.needsYou.confirmLabel', { name })}
          isCompact
          requiresConnection
          onPress={() => changeStatus([appointment], 'confirmed')}
        />
      }
    />
  );
}

function UnmarkedRow({ unmarked, workers }: WorkersProps & Pick<Agenda, 'unmarked'>): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const { getCustomerName } = useAppointmentText(workers);
  const { changeStatus } = useAppointmentActions();
  const onlyAppointment = unmarked.length === 1 ? unmarked[0] : undefined;
  return (
    <ListRow
      title={t('dashboard.needsYou.unmarked', { count: unmarked.length })}
      subtitle={formatList(unmarked.map(getCustomerName))}
      maxLineCount={1}
      onPress={() =>
        onlyAppointment ? openAppointment(onlyAppointment.id) : openSheet(<UnmarkedSheet workers={workers} />)
      }
      action={
        <Button
          label={t(onlyAppointment ? 'dashboard.needsYou.complete' : 'dashboard.needsYou.completeAll')}
          variant="secondary"
          isCompact
          requiresConnection
          onPress={() => changeStatus(unmarked.slice(0, LIMITS.appointmentsPerChange), 'completed')}
        />
      }
    />
  );
}

export function NeedsYouSection({ agenda, workers }: WorkersProps & { agenda: Agenda }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { pending, unmarked } = agenda;
  if (pending.length === 0 && unmarked.length === 0) return null;

  const toggleLabel = isExpanded
    ? t('dashboard.needsYou.showFewer')
    : t('dashboard.needsYou.showAll', { total: pending.length });
  return (
    <Section
      title={t('dashboard.needsYou.title')}
      action={
        pending.length > COLLAPSED_REQUEST_COUNT && (
          <TextButton label={toggleLabel} onPress={() => setIsExpanded(!isExpanded)} />
        )
      }
    >
      <ListCard>
        {(isExpanded ? pending : pending.slice(0, COLLAPSED_REQUEST_COUNT)).map((appointment) => (
          <RequestRow key={appointment.id} appointment={appointment} workers={workers} />
        ))}
        {unmarked.length > 0 && <UnmarkedRow unmarked={unmarked} workers={workers} />}
      </ListCard>
    </Section>
  );
}
