import type { Appointment } from '../appointments/appointment';
import { isActiveStatus } from '../appointments/status';
import type { Absence, Worker } from '../team/worker';
import { DAY_MS, listDates, toUtcMidnight } from '../time/calendar-date';
import type { Interval } from '../time/interval';
import { getDatesInterval, toWallClock } from '../time/time-zone';
import { isBlockForWorker, type TimeBlock } from './time-block';
import { listWorkingIntervals } from './working-hours';

export type ScheduledWorker = Pick<
  Worker,
  'id' | 'active' | 'max_per_day' | 'min_notice_min' | 'service_ids' | 'working_hours'
>;

/** What limits a worker's time. Rows may be unsorted and may belong to other workers. */
export interface Availability {
  timeZone: string;
  worker: ScheduledWorker;
  absences: readonly Pick<Absence, 'worker_id' | 'start_date' | 'end_date'>[];
  timeBlocks: readonly Pick<TimeBlock, 'worker_id' | 'start' | 'end'>[];
  appointments: readonly Pick<Appointment, 'id' | 'worker_id' | 'start' | 'end' | 'status'>[];
  /** The appointment being moved: it neither occupies time nor counts toward `max_per_day`. */
  excludedAppointmentId: string | null;
}

export interface WorkerDay {
  date: string;
  bounds: Interval;
  workingIntervals: Interval[];
  isAbsent: boolean;
  hasReachedMaximum: boolean;
  blocks: Interval[];
  /** Pending and confirmed appointments. */
  occupied: Interval[];
}

/** For each of the `dayCount` dates from `firstDate`, the `rows` that overlap it. */
function groupByDate<Row extends Interval>(
  rows: readonly Row[],
  firstDate: string,
  dayCount: number,
  timeZone: string,
): Row[][] {
  const firstMidnight = toUtcMidnight(firstDate);
  const getDateIndex = (instant: number): number =>
    Math.floor((toWallClock(instant, timeZone) - firstMidnight) / DAY_MS);
  const groups = Array.from({ length: dayCount }, (): Row[] => []);
  for (const row of rows) {
    const lastIndex = Math.min(getDateIndex(row.end - 1), dayCount - 1);
    for (let index = Math.max(getDateIndex(row.start), 0); index <= lastIndex; index += 1) groups[index]?.push(row);
  }
  return groups;
}

/** Groups `availability` by date. Listing slots and checking one slot both start from this result. */
export function listWorkerDays(availability: Availability, firstDate: string, dayCount: number): WorkerDay[] {
  const { worker, timeZone, excludedAppointmentId } = availability;
  const absences = availability.absences.filter((absence) => absence.worker_id === worker.id);
  const blocks = availability.timeBlocks.filter((block) => isBlockForWorker(block, worker.id));
  const countedAppointments = availability.appointments.filter(
    (item) => item.worker_id === worker.id && item.id !== excludedAppointmentId && item.status !== 'cancelled',
  );
  const blocksByDate = groupByDate(blocks, firstDate, dayCount, timeZone);
  const appointmentsByDate = groupByDate(countedAppointments, firstDate, dayCount, timeZone);

  return listDates(firstDate, dayCount).map((date, index) => {
    const bounds = getDatesInterval(date, date, timeZone);
    const appointments = appointmentsByDate[index] ?? [];
    return {
      date,
      bounds,
      workingIntervals: listWorkingIntervals(worker.working_hours, date, timeZone),
      isAbsent: absences.some((absence) => absence.start_date <= date && date <= absence.end_date),
      hasReachedMaximum:
        worker.max_per_day !== null &&
        appointments.filter((appointment) => appointment.start >= bounds.start).length >= worker.max_per_day,
      blocks: blocksByDate[index] ?? [],
      occupied: appointments.filter((appointment) => isActiveStatus(appointment.status)),
    };
  });
}

export function hasAllServices(worker: Pick<Worker, 'service_ids'>, serviceIds: readonly string[]): boolean {
  return serviceIds.every((serviceId) => worker.service_ids.includes(serviceId));
}
