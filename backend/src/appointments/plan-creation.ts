import {
  expandRecurrence,
  getAppointmentTimes,
  getOccurrenceOverrides,
  Refusal,
  sumBy,
  type Appointment,
  type AppointmentSource,
  type RequestOf,
  type saveAppointmentOperation,
} from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getShopCollection, readSnapshots } from '../platform/firestore';
import type { ChangeContext, ChangePlan } from './appointment-change';
import { resolveCustomer, resolveServices } from './resolve-booking';

export type CreationRequest = Omit<
  RequestOf<typeof saveAppointmentOperation>,
  'change_id' | 'expected_version' | 'scope'
>;

function listOccurrenceStarts(timeZone: string, { start, recurrence }: CreationRequest): number[] {
  const starts = recurrence ? expandRecurrence({ timeZone, start, recurrence }) : [start];
  if (starts.length === 0) {
    throw new Refusal('invalid_input', 'recurrence.until is before start', { field: 'recurrence.until' });
  }
  return starts;
}

/** Plans a new appointment or series. `confirm_mode` applies to every `source` except `admin`. */
export async function planCreation(
  transaction: Transaction,
  context: ChangeContext,
  request: CreationRequest,
  source: AppointmentSource,
): Promise<ChangePlan> {
  const { shop, now } = context;
  const { appointment_id, recurrence } = request;
  const occurrences = listOccurrenceStarts(shop.timezone, request).map((start, index) => ({
    id: index === 0 ? appointment_id : `${appointment_id}-${index}`,
    start,
  }));
  const occurrenceIds = occurrences.map((occurrence) => occurrence.id);
  const [existing, customer, services] = await Promise.all([
    readSnapshots(transaction, getShopCollection(context, 'appointments'), occurrenceIds),
    resolveCustomer(transaction, context, request.customer),
    resolveServices(transaction, context, request.service_ids, []),
  ]);
  const duplicate = existing.find((snapshot) => snapshot.exists)?.data();
  if (duplicate) {
    throw new Refusal('outdated_copy', `Appointment ${duplicate.id} already exists`, { appointment: duplicate });
  }

  const appointments = occurrences.map(({ id, start }): Appointment => ({
    id,
    ...customer.fields,
    ...getAppointmentTimes(start, services, shop.timezone),
    worker_id: request.worker_id,
    status: source !== 'admin' && shop.confirm_mode === 'manual' ? 'pending' : 'confirmed',
    services,
    price_minor: sumBy(services, (service) => service.price_minor),
    commission_percent: 0,
    source,
    series_id: recurrence ? appointment_id : null,
    sale_id: null,
    notes: request.notes,
    has_failed_message: false,
    version: 1,
    created_at: now,
    updated_at: now,
  }));

  return {
    changes: appointments.map((after, index) => ({
      kind: 'created',
      before: null,
      after,
      overrides: getOccurrenceOverrides(request.overrides, index),
    })),
    skipsConflicts: recurrence !== null,
    writeRelatedDocuments: (stored) => {
      const { newCustomer } = customer;
      if (newCustomer) transaction.create(getShopCollection(context, 'customers').doc(newCustomer.id), newCustomer);
      if (recurrence === null) return;
      const series = { id: appointment_id, ...recurrence, appointment_ids: stored.map((item) => item.id) };
      transaction.set(getShopCollection(context, 'series').doc(series.id), series);
    },
  };
}
