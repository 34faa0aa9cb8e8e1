import {
  isMessageCurrent,
  renderCustomerMessage,
  type Appointment,
  type Customer,
  type CustomerMessage,
  type RenderedMessage,
} from '@chairday/domain';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection, type ShopScope } from '../platform/firestore';
import { createBookingLink, createCustomerLink } from '../portal/access-tokens';

/** The current documents that a message is about. `appointment` is null for a portal invitation. */
export interface MessageSubject {
  customer: Customer;
  appointment: Appointment | null;
}

/** Null when the customer was erased, or is no longer the one of the appointment. */
export async function readMessageSubject(
  scope: ShopScope,
  { appointment_id, customer_id }: CustomerMessage,
): Promise<MessageSubject | null> {
  if (customer_id === null) return null;
  const [customerSnapshot, appointmentSnapshot] = await Promise.all([
    getShopCollection(scope, 'customers').doc(customer_id).get(),
    appointment_id === null ? null : getShopCollection(scope, 'appointments').doc(appointment_id).get(),
  ]);
  const customer = customerSnapshot.data();
  if (customer === undefined) return null;
  if (appointmentSnapshot === null) return { customer, appointment: null };
  const appointment = appointmentSnapshot.data();
  return appointment?.customer_id === customer_id ? { customer, appointment } : null;
}

export function isSubjectCurrent(
  message: CustomerMessage,
  { customer, appointment }: MessageSubject,
  now: number,
): boolean {
  return appointment ? isMessageCurrent(message, appointment, now) : customer.portal_enabled;
}

export async function readWorkerName(scope: ShopScope, workerId: string): Promise<string> {
  return (await getShopCollection(scope, 'workers').doc(workerId).get()).data()?.name ?? '';
}

/** Each call creates a new link token. A cancellation has no link. */
export async function renderMessage(
  context: ShopContext,
  message: CustomerMessage,
  { customer, appointment }: MessageSubject,
): Promise<RenderedMessage> {
  if (appointment === null) {
    const link = await createCustomerLink(context, customer);
    return renderCustomerMessage(context.shop, { ...message, workerName: '', link });
  }
  const [workerName, link] = await Promise.all([
    readWorkerName(context, appointment.worker_id),
    message.kind === 'cancelled' ? null : createBookingLink(context, appointment),
  ]);
  return renderCustomerMessage(context.shop, { ...message, workerName, link });
}
