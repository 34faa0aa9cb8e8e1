import {
  UNDO_WINDOW_MS,
  type Appointment,
  type AppointmentChangeResult,
  type Customer,
  type NotificationLog,
  type Shop,
} from '@chairday/domain';
import { handleChangeAppointmentStatus } from '../../src/appointments/change-status';
import { handleMoveAppointments } from '../../src/appointments/move-appointments';
import { handleUndoAppointmentChange } from '../../src/appointments/undo-change';
import { deliverDueEntries } from '../../src/notifications/dispatch-outbox';
import { sendDueMessages } from '../../src/notifications/send-due-messages';
import {
  createBookableShop,
  createHandlerContext,
  createTestAppointment,
  createTestCustomer,
  createTestId,
  listDocuments,
  listInboxMessages,
  readDocument,
  type BookableShop,
} from '../support';

/** An instant in Berlin in June 2027, from `DD HH:MM`. The 7th is a Monday. */
export function parseJuneTime(dayAndTime: string): number {
  return Date.parse(`2027-06-${dayAndTime.replace(' ', 'T')}+02:00`);
}

export const BOOKED_AT = parseJuneTime('01 09:00');
export const CHANGED_AT = parseJuneTime('02 09:00');
export const UNDO_ENDS_AT = CHANGED_AT + UNDO_WINDOW_MS;
export const START = parseJuneTime('07 10:00');

export async function createMessageShop(
  shop: Partial<Shop> = {},
  customer: Partial<Customer> = {},
): Promise<BookableShop> {
  const testShop = await createBookableShop({ timezone: 'Europe/Berlin', country: 'GB', ...shop });
  return { ...testShop, customer: await createTestCustomer(testShop, { id: testShop.customer.id, ...customer }) };
}

/** What the trigger does at `now`. */
export function deliverOutbox(testShop: BookableShop, now: number): Promise<void> {
  return deliverDueEntries(createHandlerContext(testShop, { now }));
}

/** It covers every shop of the test file. */
export function runScheduledJob(testShop: BookableShop, now: number): Promise<void> {
  return sendDueMessages(() => createHandlerContext(testShop, { now }));
}

type BookingOptions = Partial<Parameters<typeof createTestAppointment>[1]>;

export function bookAppointment(testShop: BookableShop, options: BookingOptions = {}): Promise<Appointment> {
  return createTestAppointment(testShop, { start: START, now: BOOKED_AT, ...options });
}

export async function bookAndDeliver(testShop: BookableShop, options: BookingOptions = {}): Promise<Appointment> {
  const { id } = await bookAppointment(testShop, options);
  await deliverOutbox(testShop, options.now ?? BOOKED_AT);
  return readDocument(testShop, 'appointments', id);
}

/** `starts` maps appointment ids to new starts. */
export async function moveAppointments(
  testShop: BookableShop,
  starts: Record<string, number>,
  now = CHANGED_AT,
): Promise<AppointmentChangeResult> {
  const moves = Object.entries(starts).map(async ([id, start]) => {
    const { version, worker_id } = await readDocument(testShop, 'appointments', id);
    return { appointment_id: id, expected_version: version, worker_id, start };
  });
  const request = { change_id: createTestId(), moves: await Promise.all(moves), overrides: [] };
  return handleMoveAppointments(createHandlerContext(testShop, { now }), request);
}

export function changeStatus(
  testShop: BookableShop,
  { id }: Appointment,
  status: 'confirmed' | 'cancelled',
  { now = CHANGED_AT, scope = 'single' }: { now?: number; scope?: 'single' | 'series' } = {},
): Promise<AppointmentChangeResult> {
  const request = { change_id: createTestId(), appointment_ids: [id], status, scope };
  return handleChangeAppointmentStatus(createHandlerContext(testShop, { now }), request);
}

export async function undoChange(
  testShop: BookableShop,
  { change_id }: AppointmentChangeResult,
  now: number,
): Promise<void> {
  await handleUndoAppointmentChange(createHandlerContext(testShop, { now }), { change_id });
}

/** The first line of each SMS to the shop's customer, oldest first. */
export async function listSmsTexts({ customer }: BookableShop): Promise<string[]> {
  const messages = await listInboxMessages(customer.phone ?? '');
  return messages.map(({ text }) => text.split('\n')[0] ?? '').reverse();
}

/** Oldest first, and SMS before e-mail. */
export async function listLogs(testShop: BookableShop): Promise<NotificationLog[]> {
  const logs = await listDocuments(testShop, 'notification_logs');
  return logs.sort(
    (first, second) => first.created_at - second.created_at || second.channel.localeCompare(first.channel),
  );
}

export async function listLogKinds(testShop: BookableShop): Promise<string[]> {
  return (await listLogs(testShop)).map((log) => log.kind);
}
