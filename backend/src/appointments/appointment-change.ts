import type {
  Appointment,
  AppointmentChangeResult,
  AppointmentEvent,
  AppointmentEventKind,
  OverridableViolation,
} from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { MemberContext, ShopContext } from '../platform/dependencies';

/** `member` is absent when a customer makes the change through the portal. */
export type ChangeContext = ShopContext & Partial<Pick<MemberContext, 'member'>>;

export interface AppointmentChange {
  kind: AppointmentEventKind;
  before: Appointment | null;
  after: Appointment;
  /** Replaces the plan's list of `overrides` for this change. */
  overrides?: readonly OverridableViolation[];
}

export interface ChangePlan {
  changes: AppointmentChange[];
  /** Broken rules to accept. `overlap_only` refuses only an overlap, or a future start with an inactive worker. */
  overrides?: readonly OverridableViolation[] | 'overlap_only';
  /** Leaves out a conflicting change and lists it, instead of refusing them all. */
  skipsConflicts?: boolean;
  /** Adds writes to the same transaction, given the appointments that are stored. */
  writeRelatedDocuments?: (appointments: Appointment[]) => void;
}

export interface ChangeRequest {
  /** A second request with the same `changeId` returns the stored result and writes nothing. */
  changeId: string;
  /** Does the reads of its own in `transaction`, and describes the changes. It runs again when the transaction retries. */
  createPlan: (transaction: Transaction) => Promise<ChangePlan>;
}

/** What one transaction stored. */
export interface CommittedChange extends Pick<AppointmentChangeResult, 'appointments' | 'skipped'> {
  events: AppointmentEvent[];
}
