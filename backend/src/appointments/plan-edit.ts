import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  countDaysBetween,
  getAppointmentTimes,
  getOccurrenceOverrides,
  isActiveStatus,
  sumBy,
  toDate,
  toInstant,
  toMinuteOfDay,
  type Appointment,
  type RequestOf,
  type saveAppointmentOperation,
} from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getShopCollection } from '../platform/firestore';
import type { AppointmentChange, ChangeContext, ChangePlan } from './appointment-change';
import { assertActive, readAppointmentAtVersion, readOccurrences } from './read-appointments';
import { resolveCustomer, resolveServices } from './resolve-booking';

type EditRequest = RequestOf<typeof saveAppointmentOperation>;

function hasSameServices(appointment: Appointment, serviceIds: readonly string[]): boolean {
  const bookedIds = appointment.services.map((service) => service.service_id);
  return bookedIds.length === serviceIds.length && bookedIds.every((id) => serviceIds.includes(id));
}

/** `occurrence` moves by the same number of days as `before` does to `start`, and to the same wall-clock time. */
function shiftStart(occurrence: Appointment, before: Appointment, start: number, timeZone: string): number {
  const date = addDays(occurrence.date, countDaysBetween(before.date, toDate(start, timeZone)));
  return toInstant(date, toMinuteOfDay(start, timeZone), timeZone);
}

/** Copies to a following `occurrence` only what the edit changed, so that its own exceptions stay. */
function propagateEdit(
  occurrence: Appointment,
  before: Appointment,
  after: Appointment,
  timeZone: string,
): Appointment {
  const getSource = (field: keyof Appointment): Appointment =>
    isDeepStrictEqual(before[field], after[field]) ? occurrence : after;
  const { customer_id, customer_name, customer_phone } = getSource('customer_id');
  const { services, price_minor } = getSource('services');
  const start = before.start === after.start ? occurrence.start : shiftStart(occurrence, before, after.start, timeZone);
  return {
    ...occurrence,
    ...getAppointmentTimes(start, services, timeZone),
    customer_id,
    customer_name,
    customer_phone,
    services,
    price_minor,
    worker_id: getSource('worker_id').worker_id,
    notes: getSource('notes').notes,
  };
}

function createChange(before: Appointment, after: Appointment): AppointmentChange {
  const isMoved = before.start !== after.start || before.worker_id !== after.worker_id;
  return { kind: isMoved ? 'moved' : 'edited', before, after };
}

/** Only the notes of an appointment with a final status can change. */
function planNotesEdit(appointment: Appointment, request: EditRequest): ChangePlan {
  const customerId = request.customer.kind === 'existing' ? request.customer.customer_id : null;
  const changesOnlyNotes =
    request.customer.kind !== 'guest' &&
    customerId === appointment.customer_id &&
    request.start === appointment.start &&
    request.worker_id === appointment.worker_id &&
    hasSameServices(appointment, request.service_ids);
  if (!changesOnlyNotes) assertActive(appointment);
  return { changes: [{ kind: 'edited', before: appointment, after: { ...appointment, notes: request.notes } }] };
}

export async function planEdit(
  transaction: Transaction,
  context: ChangeContext,
  request: EditRequest,
  expectedVersion: number,
): Promise<ChangePlan> {
  const timeZone = context.shop.timezone;
  const edited = await readAppointmentAtVersion(transaction, context, request.appointment_id, expectedVersion);
  if (!isActiveStatus(edited.status)) return planNotesEdit(edited, request);

  const [[, ...following], { fields, newCustomer }, services] = await Promise.all([
    readOccurrences(transaction, context, edited, request.scope),
    resolveCustomer(transaction, context, request.customer),
    resolveServices(transaction, context, request.service_ids, edited.services),
  ]);
  const updated = {
    ...edited,
    ...fields,
    ...getAppointmentTimes(request.start, services, timeZone),
    ...(!hasSameServices(edited, request.service_ids) && {
      services,
      price_minor: sumBy(services, (service) => service.price_minor),
    }),
    worker_id: request.worker_id,
    notes: request.notes,
  };
  const followingChanges = following
    .map((occurrence) => createChange(occurrence, propagateEdit(occurrence, edited, updated, timeZone)))
    .filter(({ before, after }) => !isDeepStrictEqual(before, after));
  const changes = [createChange(edited, updated), ...followingChanges].map((change, index) => ({
    ...change,
    overrides: getOccurrenceOverrides(request.overrides, index),
  }));

  return {
    changes,
    skipsConflicts: changes.length > 1,
    writeRelatedDocuments: () => {
      if (newCustomer) transaction.create(getShopCollection(context, 'customers').doc(newCustomer.id), newCustomer);
    },
  };
}
