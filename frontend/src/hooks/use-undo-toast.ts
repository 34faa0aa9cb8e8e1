import { UNDO_WINDOW_MS, type AppointmentChangeResult } from '@chairday/domain';
import { useTranslation } from 'react-i18next';
import { useUndoChangeMutation } from '../api/appointment-changes';
import { showToast, type Toast } from '../components/ui';

/** The server's window starts before its reply arrives, and the undo request takes time too. */
const NETWORK_MARGIN_MS = 1500;

type ShowUndoToast = (message: string, result: AppointmentChangeResult, otherActions?: Toast['actions']) => void;

/** Returns a function that confirms a move or a status change, and offers to undo it. */
export function useUndoToast(): ShowUndoToast {
  const { t } = useTranslation();
  const undoChange = useUndoChangeMutation();

  function undo(change_id: string): void {
    // The promise settles after the caller has unmounted too. The query client reports a failure.
    undoChange.mutateAsync({ change_id }).then(
      () => showToast({ message: t('booking.undone') }),
      () => undefined,
    );
  }

  return (message, { change_id }, otherActions = []) =>
    showToast({
      message,
      durationMs: UNDO_WINDOW_MS - NETWORK_MARGIN_MS,
      actions: [...otherActions, { label: t('common.actions.undo'), onPress: () => undo(change_id) }],
    });
}
