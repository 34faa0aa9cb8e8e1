import {
  addDays,
  countDaysBetween,
  getAppointmentTimes,
  isActiveStatus,
  sumBy,
  toDate,
  toInstant,
  toMinuteOfDay,
  type Appointment,
  type BookedService,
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

/** A following occurrence moves by the same number of days as `edited`, to the same wall-clock time. */
function getOccurrenceStart(occurrence: Appointment, edited: Appointment, start: number, timeZone: string): number {
  if (occurrence.id === edited.id) return start;
  if (edited.start === start) return occurrence.start;
  const date = addDays(occurrence.date, countDaysBetween(edited.date, toDate(start, timeZone)));
  return toInstant(date, toMinuteOfDay(start, timeZone), timeZone);
}

function withServices(appointment: Appointment, services: BookedService[]): Appointment {
  if (
    hasSameServices(
      appointment,
      services.map((service) => service.service_id),
    )
  )
    return appointment;
  return { ...appointment, services, price_minor: sumBy(services, (service) => service.price_minor) };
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

  const [occurrences, { fields, newCustomer }, services] = await Promise.all([
    readOccurrences(transaction, context, edited, request.scope),
    resolveCustomer(transaction, context, request.customer),
    resolveServices(transaction, context, request.service_ids, edited.services),
  ]);
  const changes = occurrences.map((before): AppointmentChange => {
    const priced = withServices(before, services);
    const start = getOccurrenceStart(before, edited, request.start, timeZone);
    const isMoved = start !== before.start || request.worker_id !== before.worker_id;
    const after = {
      ...priced,
      ...fields,
      ...getAppointmentTimes(start, priced.services, timeZone),
      worker_id: request.worker_id,
      notes: request.notes === edited.notes ? before.notes : request.notes,
    };
    return { kind: isMoved ? 'moved' : 'edited', before, after };
  });

  return {
    changes,
    overrides: request.overrides,
    skipsConflicts: changes.length > 1,
    writeRelatedDocuments: () => {
      if (newCustomer) transaction.create(getShopCollection(context, 'customers').doc(newCustomer.id), newCustomer);
    },
  };
}
