import { listSlotViolations, type OverridableViolation, type SlotViolation } from '../scheduling/slot-violations';
import type { Availability } from '../scheduling/worker-days';
import type { Appointment, BookedService } from './appointment';
import { isActiveStatus } from './status';

type Placement = Pick<Appointment, 'worker_id' | 'start' | 'end' | 'status'> & {
  services: readonly Pick<BookedService, 'service_id'>[];
};

export interface PlacementChange {
  /** Null for a new appointment. */
  before: Placement | null;
  after: Placement;
}

/** Whether the change makes the appointment occupy time, or need a service, that it did not before. */
export function needsSlotCheck({ before, after }: PlacementChange): boolean {
  if (!isActiveStatus(after.status)) return false;
  if (before === null || !isActiveStatus(before.status)) return true;
  const hasNewService = after.services.some(
    (item) => !before.services.some((old) => old.service_id === item.service_id),
  );
  return (
    hasNewService || before.worker_id !== after.worker_id || before.start !== after.start || before.end < after.end
  );
}

/** The parts of the free slot rule that `change` breaks. An appointment that keeps its start needs no notice. */
export function listChangeViolations(
  availability: Availability & { now: number },
  change: PlacementChange,
): SlotViolation[] {
  if (!needsSlotCheck(change)) return [];
  const { before, after } = change;
  const keepsStart = before?.start === after.start && before.worker_id === after.worker_id;
  const serviceIds = after.services.map((service) => service.service_id);
  return listSlotViolations({ ...availability, slot: after, serviceIds }).filter(
    (violation) => !(violation === 'min_notice' && keepsStart),
  );
}

/**
 * A member confirms `overrides` for the first occurrence of a series. Later ones inherit only `outside_hours`,
 * which is the same every week, so that a series is never booked into a closure or an absence unseen.
 */
export function getOccurrenceOverrides(
  overrides: readonly OverridableViolation[],
  occurrenceIndex: number,
): readonly OverridableViolation[] {
  return occurrenceIndex === 0 ? overrides : overrides.filter((violation) => violation === 'outside_hours');
}

export function omitOverridden(
  violations: readonly SlotViolation[],
  overrides: readonly OverridableViolation[],
): SlotViolation[] {
  return violations.filter((violation) => !overrides.some((override) => override === violation));
}
