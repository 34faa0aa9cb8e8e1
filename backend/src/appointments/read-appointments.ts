import { isActiveStatus, Refusal, type Appointment } from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getRequiredData, getShopCollection, readRequiredDocuments, type ShopScope } from '../platform/firestore';

/** Throws `outdated_copy`, with the current values, when the appointment's version is not `expectedVersion`. */
export async function readAppointmentAtVersion(
  transaction: Transaction,
  scope: ShopScope,
  appointmentId: string,
  expectedVersion: number,
): Promise<Appointment> {
  const appointment = getRequiredData(
    await transaction.get(getShopCollection(scope, 'appointments').doc(appointmentId)),
  );
  if (appointment.version !== expectedVersion) {
    const message = `expected_version is ${expectedVersion}, but appointment ${appointmentId} has version ${appointment.version}`;
    throw new Refusal('outdated_copy', message, { appointment });
  }
  return appointment;
}

export function assertActive({ id, status }: Appointment): void {
  if (!isActiveStatus(status)) throw new Refusal('status_final', `Appointment ${id} has the final status ${status}`);
}

/** `appointment` first, then the other pending or confirmed occurrences that `extent` covers, by start. */
export async function readOccurrences(
  transaction: Transaction,
  scope: ShopScope,
  appointment: Appointment,
  extent: 'single' | 'following' | 'series',
): Promise<Appointment[]> {
  if (extent === 'single' || appointment.series_id === null) return [appointment];
  const series = getRequiredData(await transaction.get(getShopCollection(scope, 'series').doc(appointment.series_id)));
  const otherIds = series.appointment_ids.filter((id) => id !== appointment.id);
  const others = await readRequiredDocuments(transaction, getShopCollection(scope, 'appointments'), otherIds);
  const covered = others
    .filter((other) => isActiveStatus(other.status) && (extent === 'series' || other.start > appointment.start))
    .sort((first, second) => first.start - second.start);
  return [appointment, ...covered];
}
