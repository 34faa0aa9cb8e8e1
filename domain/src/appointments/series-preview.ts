import type { OverridableViolation, SlotViolation } from '../scheduling/slot-violations';
import { getOccurrenceOverrides, omitOverridden } from './change-violations';
import { assignWorker, type AssignmentQuery } from './worker-assignment';

export interface OccurrencePreview {
  start: number;
  /** Why the occurrence will be skipped, or null when it will be booked. */
  violation: SlotViolation | null;
}

/** What saving a series at `starts` would do. `query.workers` holds the one worker of the series. */
export function previewSeries(
  query: AssignmentQuery,
  starts: readonly number[],
  overrides: readonly OverridableViolation[],
): OccurrencePreview[] {
  return starts.map((start, index) => {
    const violations = assignWorker(query, start)?.violations ?? ['worker_inactive'];
    const [violation = null] = omitOverridden(violations, getOccurrenceOverrides(overrides, index));
    return { start, violation };
  });
}
