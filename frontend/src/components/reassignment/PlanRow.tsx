import { hasAllServices, type ReassignmentRow, type Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { openDialer } from '../../services/contact-links';
import { AppointmentDetailSheet } from '../appointment/AppointmentDetailSheet';
import { Chip, Column, IconButton, ListRow, openSheet, Text } from '../ui';

interface PlanRowProps {
  row: ReassignmentRow;
  workers: Worker[];
  showsDate: boolean;
  onChangePress: () => void;
}

function PlanTime({ appointment, outcome, target }: ReassignmentRow): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const bookedTime = formatTime(appointment.start);
  return (
    <Column style={styles.time}>
      <Text variant="strong" isTabular>
        {target === null ? bookedTime : formatTime(target.start)}
      </Text>
      {outcome === 'new_time' && (
        <Text
          aria-label={t('hours.plan.formerTime', { time: bookedTime })}
          variant="secondary"
          color="textSecondary"
          isTabular
          style={styles.formerTime}
        >
          {bookedTime}
        </Text>
      )}
    </Column>
  );
}

/** Pressing the row opens the appointment, where it can be rescheduled or cancelled. */
export function PlanRow({ row, workers, showsDate, onChangePress }: PlanRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatList } = useFormatter();
  const today = useToday();
  const { appointment, outcome, target } = row;
  const { customer_phone: phone, services } = appointment;
  const customer = appointment.customer_name ?? t('common.walkIn');
  const workerName = workers.find(({ id }) => id === (target ?? appointment).worker_id)?.name ?? '';
  const serviceIds = services.map((service) => service.service_id);
  const hasSubstitute = workers.some(
    (worker) => worker.active && worker.id !== appointment.worker_id && hasAllServices(worker, serviceIds),
  );
  const details = joinDetails(
    showsDate && formatDay(appointment.date, today),
    formatList(services.map((service) => service.name)),
    outcome === 'no_slot' && !hasSubstitute && t('hours.plan.onlyWorker', { name: workerName }),
  );

  const callButton = phone !== null && (
    <IconButton
      icon="call-outline"
      variant="accent"
      label={t('hours.plan.call', { customer })}
      onPress={() => openDialer(phone)}
    />
  );
  const workerChip = (
    <Chip
      label={workerName}
      aria-label={t('hours.plan.changeRow', { customer, worker: workerName })}
      trailingIcon="chevron-down"
      onPress={onChangePress}
      style={styles.workerChip}
    />
  );

  return (
    <ListRow
      leading={<PlanTime {...row} />}
      title={customer}
      subtitle={details}
      action={outcome === 'no_slot' ? callButton : workerChip}
      onPress={() => openSheet(<AppointmentDetailSheet appointmentId={appointment.id} />)}
    />
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 42 },
  formerTime: { textDecorationLine: 'line-through' },
  workerChip: { maxWidth: '38%' },
});
