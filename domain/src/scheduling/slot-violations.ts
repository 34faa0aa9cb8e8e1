import * as z from 'zod';
import { MINUTE_MS } from '../time/calendar-date';
import { isOverlapping, isWithin, type Interval } from '../time/interval';
import { toDate } from '../time/time-zone';
import { hasAllServices, listWorkerDays, type Availability } from './worker-days';

/** Parts of the free slot rule that a member may break after a confirmation. */
export const overridableViolationSchema = z.enum([
  'outside_hours',
  'absence',
  'time_block',
  'min_notice',
  'max_per_day',
]);
export type OverridableViolation = z.output<typeof overridableViolationSchema>;

/** Parts of the free slot rule that nobody may break. Each is also a refusal reason. */
const strictViolationSchema = z.enum(['slot_taken', 'worker_inactive', 'service_not_assigned', 'past_midnight']);
export type StrictViolation = z.output<typeof strictViolationSchema>;

export const slotViolationSchema = z.enum([...strictViolationSchema.options, ...overridableViolationSchema.options]);
export type SlotViolation = z.output<typeof slotViolationSchema>;

export interface SlotCheck extends Availability {
  now: number;
  slot: Interval;
  serviceIds: readonly string[];
}

export function isStrictViolation(violation: SlotViolation): violation is StrictViolation {
  return strictViolationSchema.safeParse(violation).success;
}

/** Every part of the free slot rule that `slot` breaks, strict ones first. */
export function listSlotViolations(check: SlotCheck): SlotViolation[] {
  const { worker, slot } = check;
  return listWorkerDays(check, toDate(slot.start, check.timeZone), 1).flatMap((day) => {
    const isViolated: Record<SlotViolation, boolean> = {
      slot_taken: day.occupied.some((interval) => isOverlapping(interval, slot)),
      worker_inactive: !worker.active,
      service_not_assigned: !hasAllServices(worker, check.serviceIds),
      past_midnight: slot.end > day.bounds.end,
      outside_hours: !day.workingIntervals.some((range) => isWithin(slot, range)),
      absence: day.isAbsent,
      time_block: day.blocks.some((block) => isOverlapping(block, slot)),
      min_notice: slot.start < check.now + worker.min_notice_min * MINUTE_MS,
      max_per_day: day.hasReachedMaximum,
    };
    return slotViolationSchema.options.filter((violation) => isViolated[violation]);
  });
}
