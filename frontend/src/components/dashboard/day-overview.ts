import { compareByStart, isActiveStatus, sumBy, type Appointment, type AppointmentStatus } from '@chairday/domain';

export interface DayTotals {
  /** `booked` counts every appointment that is not cancelled. */
  counts: Record<'booked' | 'confirmed' | 'pending' | 'cancelled', number>;
  revenueMinor: number;
  /** The price of the pending and confirmed appointments. */
  expectedMinor: number;
}

export interface Agenda {
  upcoming: Appointment[];
  inProgress: Appointment[];
  pending: Appointment[];
  /** Confirmed appointments that have ended. */
  unmarked: Appointment[];
}

export function getDayTotals(appointments: readonly Appointment[]): DayTotals {
  const listByStatus = (status: AppointmentStatus): Appointment[] =>
    appointments.filter((item) => item.status === status);
  const sumPrices = (items: Appointment[]): number => sumBy(items, (item) => item.price_minor);
  const cancelledCount = listByStatus('cancelled').length;
  return {
    counts: {
      booked: appointments.length - cancelledCount,
      confirmed: listByStatus('confirmed').length,
      pending: listByStatus('pending').length,
      cancelled: cancelledCount,
    },
    revenueMinor: sumPrices(listByStatus('completed')),
    expectedMinor: sumPrices(appointments.filter((item) => isActiveStatus(item.status))),
  };
}

/** Groups `appointments` as of `now`. Of two entries with one id, the later one in the list counts. */
export function createAgenda(appointments: readonly Appointment[], now: number): Agenda {
  const active = [...new Map(appointments.map((item) => [item.id, item])).values()]
    .filter((item) => isActiveStatus(item.status))
    .sort(compareByStart);
  const confirmed = active.filter((item) => item.status === 'confirmed');
  return {
    upcoming: active.filter((item) => item.start > now),
    inProgress: confirmed.filter((item) => item.start <= now && now < item.end),
    pending: active.filter((item) => item.status === 'pending'),
    unmarked: confirmed.filter((item) => item.end <= now),
  };
}
