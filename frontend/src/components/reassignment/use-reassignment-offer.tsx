import type { AvailabilityChange } from '@chairday/domain';
import { useReassignmentLoader } from '../../api/reassignment';
import { hideToast, openSheet, showToast } from '../ui';
import { ReassignmentSheet } from './ReassignmentSheet';

/**
 * Returns a function to call once `change` is saved. It confirms the save with `savedMessage`, and opens the plan when
 * appointments are affected. It keeps working after the caller unmounts.
 */
export function useReassignmentOffer(): (change: AvailabilityChange, savedMessage: string) => void {
  const loadReassignment = useReassignmentLoader();

  return (change, savedMessage) => {
    function openPlan(): void {
      hideToast();
      openSheet(<ReassignmentSheet change={change} />);
    }
    showToast({ message: savedMessage });
    // After a failed read the sheet shows the error with Retry, so affected appointments are never passed over.
    loadReassignment(change).then(({ affectedCount }) => {
      if (affectedCount > 0) openPlan();
    }, openPlan);
  };
}
