import { isRefusal, type Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetWorkerActiveMutation } from '../../api/workers';
import { Button, showToast } from '../ui';

interface DeactivateButtonProps {
  worker: Worker;
  onDeactivated?: () => void;
  /** Called when the server refuses because the worker has future appointments. */
  onRefused: () => void;
}

export function DeactivateButton({ worker, onDeactivated, onRefused }: DeactivateButtonProps): ReactNode {
  const { t } = useTranslation();
  const setWorkerActive = useSetWorkerActiveMutation(['worker_has_appointments']);
  const { id, name } = worker;

  // The promise settles even though the stored result can unmount this button, which `mutate` callbacks do not.
  function deactivateWorker(): void {
    setWorkerActive.mutateAsync({ id, active: false }).then(
      () => {
        showToast({ message: t('team.activation.deactivated', { name }) });
        onDeactivated?.();
      },
      (error: unknown) => {
        if (isRefusal(error, 'worker_has_appointments')) onRefused();
      },
    );
  }

  return (
    <Button
      label={t('team.activation.deactivate', { name })}
      variant="danger"
      requiresConnection
      isLoading={setWorkerActive.isPending}
      onPress={deactivateWorker}
    />
  );
}
