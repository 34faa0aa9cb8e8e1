import type { AvailabilityChange } from '@chairday/domain';
import { useReassignmentLoader } from '../../api/reassignment';
import { hideToast, openSheet, showToast } from '../ui';
import { ReassignmentSheet } from './ReassignmentSheet';

/**
 * Returns a function to call once the server has answered for `change`. It shows `message`, and opens the plan when
 * appointments are affected. It keeps working after the caller unmounts.
 */
export function useReassignmentOffer(): (change: AvailabilityChange, message: string) => void {
  const loadReassignment = useReassignmentLoader();

  return (change, message) => {
    function openPlan(): void {
      hideToast();
      openSheet(<ReassignmentSheet change={change} />);
    }
    showToast({ message: message });
    // After a failed read the sheet shows the error with Retry, so affected appointments are never passed over.
    loadReassignment(change).then(({ affectedCount }) => {
      if (affectedCount > 0) openPlan();
    }, openPlan);
  };
}
