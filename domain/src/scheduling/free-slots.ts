import { sumBy } from '../money/money';
import { MINUTE_MS } from '../time/calendar-date';
import { SLOT_STEP_MIN } from '../time/clock-time';
import { subtractIntervals } from '../time/interval';
import { hasAllServices, listWorkerDays, type Availability } from './worker-days';

const STEP_MS = SLOT_STEP_MIN * MINUTE_MS;

export interface FreeSlotQuery extends Availability {
  firstDate: string;
  dayCount: number;
  now: number;
  services: readonly { id: string; duration_min: number }[];
}

/** The ascending start instants at which the worker is free for all of `services`. */
export function findFreeSlots(query: FreeSlotQuery): number[] {
  const { worker, services } = query;
  const serviceIds = services.map((service) => service.id);
  if (!worker.active || services.length === 0 || !hasAllServices(worker, serviceIds)) return [];

  const durationMs = sumBy(services, (service) => service.duration_min) * MINUTE_MS;
  const slots: number[] = [];
  let earliestStart = query.now + worker.min_notice_min * MINUTE_MS;

  for (const day of listWorkerDays(query, query.firstDate, query.dayCount)) {
    if (day.isAbsent || day.hasReachedMaximum) continue;
    const busy = [...day.blocks, ...day.occupied];
    for (const range of day.workingIntervals) {
      for (const gap of subtractIntervals(range, busy)) {
        const stepCount = Math.ceil((Math.max(gap.start, earliestStart) - range.start) / STEP_MS);
        for (let start = range.start + stepCount * STEP_MS; start + durationMs <= gap.end; start += STEP_MS) {
          slots.push(start);
          // Two ranges can overlap on the day a clock change skips an hour; this prevents duplicate slots.
          earliestStart = start + 1;
        }
      }
    }
  }
  return slots;
}
