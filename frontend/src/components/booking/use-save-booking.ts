import {
  isRefusal,
  type AppointmentChangeResult,
  type RequestOf,
  type saveAppointmentOperation,
} from '@chairday/domain';
import { useEffect, useRef } from 'react';
import { useSaveAppointmentMutation } from '../../api/appointment-changes';
import { createId } from '../../api/create-id';
import { useReloadAvailability } from '../../api/availability';
import { getErrorMessage } from '../../i18n/error-messages';
import { playHaptic, showToast } from '../ui';
import { askToOverride } from './ask-to-override';
import { getBrokenRules } from './refusal-details';

export type BookingRequest = Omit<RequestOf<typeof saveAppointmentOperation>, 'change_id'>;

interface SaveCallbacks {
  onSuccess: (result: AppointmentChangeResult) => void;
  onError?: (error: unknown) => void;
}

export interface SaveBooking {
  save: (request: BookingRequest) => void;
  isSaving: boolean;
  /** The last failure, which the caller shows. */
  error: Error | null;
  clearError: () => void;
}

/** Saves one booking. When the server finds a broken rule that the phone did not know of, it asks for the override. */
export function useSaveBooking({ onSuccess, onError }: SaveCallbacks): SaveBooking {
  const mutation = useSaveAppointmentMutation('all');
  const reloadAvailability = useReloadAvailability();
  const changeIdsRef = useRef(new Map<string, string>());
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function handleError(error: unknown, request: BookingRequest): void {
    // The sheet was closed while saving, so it cannot show the failure.
    if (!isMountedRef.current) {
      showToast({ message: getErrorMessage(error), isError: true });
      return;
    }
    playHaptic('error');
    reloadAvailability();
    onError?.(error);
    const brokenRules = getBrokenRules(error);
    if (brokenRules === undefined) return;
    askToOverride(brokenRules, (overrides) => save({ ...request, overrides: [...request.overrides, ...overrides] }));
  }

  function save(request: BookingRequest): void {
    // A retry repeats its change_id. Other values need a new one, or the server would answer with the earlier result.
    const requestKey = JSON.stringify(request);
    const changeId = changeIdsRef.current.get(requestKey) ?? createId();
    changeIdsRef.current.set(requestKey, changeId);
    mutation.mutateAsync({ ...request, change_id: changeId }).then(
      (result) => {
        playHaptic('success');
        onSuccess(result);
      },
      (error: unknown) => handleError(error, request),
    );
  }

  return {
    save,
    isSaving: mutation.isPending,
    error: isRefusal(mutation.error, 'rule_broken') ? null : mutation.error,
    clearError: () => {
      if (mutation.isError) mutation.reset();
    },
  };
}
