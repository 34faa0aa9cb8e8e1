import type { Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetWorkerActiveMutation } from '../../api/workers';
import { SPACING } from '../../theme';
import { useReassignmentOffer } from '../reassignment/use-reassignment-offer';
import { Button, Column, showToast, Text } from '../ui';
import { DeactivateButton } from './DeactivateButton';

export function ActivationSection({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation();
  const offerReassignment = useReassignmentOffer();
  const setWorkerActive = useSetWorkerActiveMutation();
  const { id, name } = worker;

  function reactivateWorker(): void {
    setWorkerActive.mutate(
      { id, active: true },
      { onSuccess: () => showToast({ message: t('team.activation.reactivated', { name }) }) },
    );
  }

  return (
    <Column gap="sm" style={styles.section}>
      {worker.active ? (
        <DeactivateButton
          worker={worker}
          onRefused={() =>
            offerReassignment({ kind: 'deactivation', workerId: id }, t('team.refusals.worker_has_appointments'))
          }
        />
      ) : (
        <Button
          label={t('team.activation.reactivate', { name })}
          variant="secondary"
          requiresConnection
          isLoading={setWorkerActive.isPending}
          onPress={reactivateWorker}
        />
      )}
      <Text variant="secondary" color="textSecondary" isCentered>
        {t('team.activation.hint')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.md } });
