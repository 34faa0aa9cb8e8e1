import {
  assignWorker,
  isStrictViolation,
  omitOverridden,
  type Appointment,
  type Assignment,
  type AssignmentQuery,
  type OverridableViolation,
  type SlotViolation,
} from '@chairday/domain';
import { useState, type Dispatch, type SetStateAction } from 'react';
import { useAvailabilityQuery } from '../../api/availability';
import { createId } from '../../api/create-id';
import type { QueryState } from '../ui';
import { rebaseDraft, type BookingDraft } from './booking-draft';
import { useAssignmentQuery, type SlotCriteria } from './use-assignment-query';
import { listSelectedServices, useBookingOptions, type BookingOptions } from './use-booking-options';

export interface BookingForm {
  draft: BookingDraft;
  /** Applies a change that the form makes by itself. */
  setDraft: Dispatch<SetStateAction<BookingDraft>>;
  /** Applies a change that the member makes. */
  editDraft: (getDraft: (draft: BookingDraft) => BookingDraft) => void;
  isDirty: boolean;
  optionsQuery: QueryState<BookingOptions>;
  dayQuery: QueryState<AssignmentQuery>;
  criteria: SlotCriteria;
  /** What saving would book. Undefined while the services or a usable start are missing. */
  assignment: Assignment | undefined;
  /** Overrides that saving sends without a confirmation. */
  impliedOverrides: OverridableViolation[];
  /** The rules that the chosen start breaks, whether or not it can be saved. */
  violations: SlotViolation[];
  /** Continues the edit from the values that another device has stored. */
  rebase: (current: Appointment) => void;
}

/** The state of a new appointment, or of an edit of `appointment`, with what follows from the day's schedule. */
export function useBookingForm(initialDraft: BookingDraft, appointment: Appointment | null): BookingForm {
  const [appointmentId] = useState(() => appointment?.id ?? createId());
  const [edited, setEdited] = useState(appointment);
  const [draft, setDraft] = useState(initialDraft);
  const [isDirty, setIsDirty] = useState(false);
  const optionsQuery = useBookingOptions(edited);

  const criteria: SlotCriteria = {
    appointmentId,
    workerId: optionsQuery.data?.workers.find((worker) => worker.id === draft.workerId)?.id ?? null,
    services: listSelectedServices(optionsQuery.data, draft.serviceIds),
    edited,
    movesFollowing: draft.scope === 'following',
  };
  const dayQuery = useAssignmentQuery(criteria, useAvailabilityQuery(draft.date));
  const { time } = draft;
  const candidate =
    dayQuery.data && time && criteria.services.length > 0 ? assignWorker(dayQuery.data, time.start) : undefined;
  const impliedOverrides: OverridableViolation[] = time?.origin === 'now' ? ['min_notice'] : [];
  const violations = omitOverridden(candidate?.violations ?? [], impliedOverrides);
  const isRefused = time?.origin === 'custom' ? violations.some(isStrictViolation) : violations.length > 0;

  return {
    draft,
    setDraft,
    isDirty,
    optionsQuery,
    dayQuery,
    criteria,
    assignment: candidate && !isRefused ? { ...candidate, violations } : undefined,
    impliedOverrides,
    violations: time?.origin === 'carried' ? [] : violations,
    editDraft(getDraft) {
      setDraft(getDraft);
      setIsDirty(true);
    },
    rebase(current) {
      // Without `edited`, a creation was stored although its reply was lost, and the form goes on as its edit.
      setDraft((latest) => (edited ? rebaseDraft(latest, edited, current) : { ...latest, recurrence: null }));
      setEdited(current);
    },
  };
}
