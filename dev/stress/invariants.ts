import { isDeepStrictEqual } from 'node:util';
import { flattenDailyStats, recountTotals } from '@chairday/backend/test/stats/recount';
import { listDocuments, type TestShop } from '@chairday/backend/test/support';
import {
  appointmentStateSchema,
  getWorkerDayId,
  isActiveStatus,
  toSlotRow,
  type Appointment,
  type AppointmentEvent,
  type Sale,
} from '@chairday/domain';
import type { Report } from '../harness/report';
import type { Ledger } from './Ledger';

function listOverlaps(appointments: Appointment[]): string[] {
  const active = appointments.filter(({ status }) => isActiveStatus(status));
  return active.flatMap((first, index) =>
    active
      .slice(index + 1)
      .filter((second) => second.worker_id === first.worker_id && second.start < first.end && first.start < second.end)
      .map((second) => `${first.id} overlaps ${second.id}`),
  );
}

function listDifferences(stored: Record<string, unknown>, expected: Record<string, unknown>): string[] {
  return Object.keys({ ...stored, ...expected })
    .filter((key) => !isDeepStrictEqual(stored[key], expected[key]))
    .map((key) => `${key}: stored ${JSON.stringify(stored[key])}, expected ${JSON.stringify(expected[key])}`);
}

async function listSlotDifferences(testShop: TestShop, appointments: Appointment[]): Promise<string[]> {
  const days = await listDocuments(testShop, 'worker_day_slots');
  const storedRows = days.flatMap((day) => day.rows.map((row): [string, unknown] => [`${day.id}/${row.id}`, row]));
  const expectedRows = appointments.map((item): [string, unknown] => [
    `${getWorkerDayId(item)}/${item.id}`,
    toSlotRow(item),
  ]);
  return listDifferences(
    { ...Object.fromEntries(storedRows), rowCount: storedRows.length },
    { ...Object.fromEntries(expectedRows), rowCount: expectedRows.length },
  );
}

/** An appointment's events must number its versions without a gap, and end in its stored state. */
function listBrokenHistories(appointments: Appointment[], events: AppointmentEvent[]): string[] {
  return appointments.flatMap((appointment) => {
    const history = events
      .filter((event) => event.appointment_id === appointment.id)
      .sort((first, second) => first.version - second.version);
    const isComplete =
      history.length === appointment.version &&
      history.every((event, index) => event.version === index + 1) &&
      isDeepStrictEqual(history.at(-1)?.after, appointmentStateSchema.parse(appointment));
    return isComplete ? [] : `The history of ${appointment.id} does not lead to its stored state`;
  });
}

/** A refused change has no event, and an acknowledged one has exactly those of its reply. */
function listLedgerDifferences(ledger: Ledger, events: AppointmentEvent[], sales: Sale[]): string[] {
  const expectedCounts = Object.fromEntries([...ledger.eventCountsByChange, ...ledger.eventCountsByGuest]);
  const storedCounts = Object.fromEntries(Object.keys(expectedCounts).map((key) => [key, 0]));
  for (const event of events) {
    const key = event.actor === null ? String(event.customer_name) : event.change_id;
    storedCounts[key] = (storedCounts[key] ?? 0) + 1;
  }
  const indexVersions = (items: Iterable<Sale>): Record<string, number> =>
    Object.fromEntries([...items].map(({ id, version }) => [`Sale ${id}`, version]));
  return [
    ...listDifferences(storedCounts, expectedCounts),
    ...listDifferences(indexVersions(sales), indexVersions(ledger.sales.values())),
  ];
}

export async function checkInvariants(report: Report, testShop: TestShop, ledger: Ledger): Promise<void> {
  const appointments = await listDocuments(testShop, 'appointments');
  const events = await listDocuments(testShop, 'appointment_events');
  const sales = await listDocuments(testShop, 'sales');
  const storedTotals = flattenDailyStats(await listDocuments(testShop, 'daily_stats'));

  report.addFigure({ name: 'Stored', value: `${appointments.length} appointments, ${sales.length} sales` });
  report.addProblems('Overlapping pending or confirmed appointments', listOverlaps(appointments));
  report.addProblems('Slot rows that differ from a recount', await listSlotDifferences(testShop, appointments));
  report.addProblems(
    'Totals that differ from a recount',
    listDifferences(storedTotals, recountTotals(appointments, sales, testShop.shop.timezone)),
  );
  report.addProblems('Writes lost, repeated or stored despite a refusal', [
    ...listLedgerDifferences(ledger, events, sales),
    ...listBrokenHistories(appointments, events),
  ]);
  report.addProblems('Requests that ended in contention or a 5xx page', ledger.failures);
}
