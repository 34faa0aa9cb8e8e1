import { LIMITS, sumBy, type Worker } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentActions } from '../../hooks/use-appointment-actions';
import { useFormatter } from '../../hooks/use-formatter';
import { openAppointment } from '../schedule/open-appointment';
import { useAppointmentText } from '../schedule/use-appointment-text';
import { Button, CheckRow, EmptyState, IconButton, ListCard, Sheet, Text, useCloseSheet } from '../ui';
import { useAgenda } from './use-agenda';

/** Completes the past appointments together, except those that the user deselects. */
export function UnmarkedSheet({ workers }: { workers: readonly Worker[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { getCustomerName, formatSlot } = useAppointmentText(workers);
  const { changeStatus } = useAppointmentActions();
  const close = useCloseSheet();
  const unmarked = useAgenda().unmarked.slice(0, LIMITS.appointmentsPerChange);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const selected = unmarked.filter(({ id }) => !excludedIds.includes(id));

  function setSelected(appointmentId: string, isSelected: boolean): void {
    setExcludedIds((ids) => (isSelected ? ids.filter((id) => id !== appointmentId) : [...ids, appointmentId]));
  }

  function completeSelected(): void {
    close();
    changeStatus(selected, 'completed');
  }

  if (unmarked.length === 0) {
    return (
      <Sheet title={t('dashboard.needsYou.title')}>
        <EmptyState illustration="calendar" title={t('dashboard.needsYou.allMarked')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('dashboard.needsYou.unmarked', { count: unmarked.length })}
      footer={
        <Button
          label={t('dashboard.needsYou.completeSelected', { total: selected.length })}
          detail={formatMoney(sumBy(selected, (appointment) => appointment.price_minor))}
          isDisabled={selected.length === 0}
          requiresConnection
          onPress={completeSelected}
        />
      }
    >
      <Text color="textSecondary">{t('dashboard.needsYou.unmarkedHint')}</Text>
      <ListCard>
        {unmarked.map((appointment) => (
          <CheckRow
            key={appointment.id}
            title={getCustomerName(appointment)}
            subtitle={formatSlot(appointment)}
            value={!excludedIds.includes(appointment.id)}
            onChange={(isSelected) => setSelected(appointment.id, isSelected)}
            action={
              <IconButton
                icon="chevron-forward"
                variant="plain"
                label={t('dashboard.needsYou.open', { name: getCustomerName(appointment) })}
                onPress={() => openAppointment(appointment.id)}
              />
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
