import type { Appointment } from '../appointments/appointment';
import { isActiveStatus } from '../appointments/status';
import type { Absence, Worker } from '../team/worker';
import { DAY_MS, listDates } from '../time/calendar-date';
import { isOverlapping, type Interval } from '../time/interval';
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

function indexAppointmentsByDay(availability: Availability): Map<number, Availability['appointments'][number][]> {
  const { worker, timeZone, excludedAppointmentId } = availability;
  const appointmentsByDay = new Map<number, Availability['appointments'][number][]>();
  for (const appointment of availability.appointments) {
    if (appointment.worker_id !== worker.id || appointment.id === excludedAppointmentId) continue;
    if (appointment.status === 'cancelled') continue;
    const lastDay = getDayNumber(appointment.end - 1, timeZone);
    for (let day = getDayNumber(appointment.start, timeZone); day <= lastDay; day += 1) {
      const dayAppointments = appointmentsByDay.get(day);
      if (dayAppointments) dayAppointments.push(appointment);
      else appointmentsByDay.set(day, [appointment]);
    }
  }
  return appointmentsByDay;
}

function getDayNumber(instant: number, timeZone: string): number {
  return Math.floor(toWallClock(instant, timeZone) / DAY_MS);
}

/** Groups `availability` by date. Listing slots and checking one slot both start from this result. */
export function listWorkerDays(availability: Availability, firstDate: string, dayCount: number): WorkerDay[] {
  const { worker, timeZone } = availability;
  const absences = availability.absences.filter((absence) => absence.worker_id === worker.id);
  const blocks = availability.timeBlocks.filter((block) => isBlockForWorker(block, worker.id));
  const appointmentsByDay = indexAppointmentsByDay(availability);

  return listDates(firstDate, dayCount).map((date) => {
    const bounds = getDatesInterval(date, date, timeZone);
    const appointments = appointmentsByDay.get(getDayNumber(bounds.start, timeZone)) ?? [];
    const bookedCount = appointments.filter((appointment) => appointment.start >= bounds.start).length;
    return {
      date,
      bounds,
      workingIntervals: listWorkingIntervals(worker.working_hours, date, timeZone),
      isAbsent: absences.some((absence) => absence.start_date <= date && date <= absence.end_date),
      hasReachedMaximum: worker.max_per_day !== null && bookedCount >= worker.max_per_day,
      blocks: blocks.filter((block) => isOverlapping(block, bounds)),
      occupied: appointments.filter((appointment) => isActiveStatus(appointment.status)),
    };
  });
}

export function hasAllServices(worker: Pick<Worker, 'service_ids'>, serviceIds: readonly string[]): boolean {
  return serviceIds.every((serviceId) => worker.service_ids.includes(serviceId));
}
