import { findTransitionRefusal, type Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppointmentActions, type AppointmentActions } from '../../hooks/use-appointment-actions';
import { useCurrentMinute } from '../../hooks/use-clock';
import { Button, openSheet, OptionSheet, Row, useCloseSheet } from '../ui';

const CANCEL_SCOPES = [
  { value: 'single', icon: 'close' },
  { value: 'following', icon: 'arrow-forward' },
  { value: 'series', icon: 'repeat' },
] as const;

type StatusArguments = Parameters<AppointmentActions['changeStatus']>;

/** The status changes that the appointment's status and start allow now. Each one closes the sheet. */
export function StatusActions({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { changeStatus } = useAppointmentActions();
  const close = useCloseSheet();
  const now = useCurrentMinute();
  const isAllowed = (status: StatusArguments[1]): boolean => findTransitionRefusal(appointment, status, now) === null;

  function applyStatus(status: StatusArguments[1], scope?: StatusArguments[2]): void {
    changeStatus([appointment], status, scope);
    close();
  }

  function askCancelScope(): void {
    openSheet(
      <OptionSheet
        title={t('booking.detail.cancelSeries')}
        options={CANCEL_SCOPES.map((option) => ({
          ...option,
          title: t(`booking.scope.${option.value}`),
          tone: 'danger',
          requiresConnection: true,
        }))}
        onSelect={(scope) => applyStatus('cancelled', scope)}
      />,
    );
  }

  return (
    <>
      {isAllowed('confirmed') && (
        <Button
          icon="checkmark"
          label={t('common.actions.confirm')}
          requiresConnection
          onPress={() => applyStatus('confirmed')}
        />
      )}
      {isAllowed('completed') && (
        <Button
          icon="checkmark"
          label={t('booking.detail.complete')}
          requiresConnection
          onPress={() => applyStatus('completed')}
        />
      )}
      <Row align="stretch">
        {isAllowed('no_show') && (
          <Button
            variant="secondary"
            label={t('common.status.no_show')}
            requiresConnection
            style={styles.button}
            onPress={() => applyStatus('no_show')}
          />
        )}
        <Button
          variant="danger"
          label={t(isAllowed('no_show') ? 'common.actions.cancel' : 'booking.detail.cancel')}
          requiresConnection
          style={styles.button}
          onPress={appointment.series_id === null ? () => applyStatus('cancelled') : askCancelScope}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
