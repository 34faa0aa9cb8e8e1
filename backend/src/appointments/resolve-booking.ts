import {
  createCustomer,
  isOffered,
  normalizeName,
  Refusal,
  toBookedService,
  type Appointment,
  type BookedService,
  type Customer,
  type CustomerChoice,
} from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ShopContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection, listData, readRequiredDocuments } from '../platform/firestore';

export interface ResolvedCustomer {
  fields: Pick<Appointment, 'customer_id' | 'customer_name' | 'customer_phone'>;
  /** A guest that the caller must store with the appointment. */
  newCustomer: Customer | null;
}

/** Families share a phone, so a guest is an existing customer only when the normalized name matches too. */
export async function findCustomerByGuestDetails(
  context: ShopContext,
  guest: { name: string; phone: string },
): Promise<Customer | undefined> {
  const snapshot = await getShopCollection(context, 'customers')
    .where('phone', '==', guest.phone)
    .where('normalized_name', '==', normalizeName(guest.name))
    .limit(1)
    .get();
  return listData(snapshot)[0];
}

function toCustomerFields(customer: Customer | null): ResolvedCustomer['fields'] {
  return {
    customer_id: customer?.id ?? null,
    customer_name: customer?.name ?? null,
    customer_phone: customer?.phone ?? null,
  };
}

export async function resolveCustomer(
  transaction: Transaction,
  context: ShopContext,
  choice: CustomerChoice,
): Promise<ResolvedCustomer> {
  if (choice.kind === 'none') return { fields: toCustomerFields(null), newCustomer: null };
  const customers = getShopCollection(context, 'customers');
  if (choice.kind === 'existing') {
    const customer = getRequiredData(await transaction.get(customers.doc(choice.customer_id)));
    return { fields: toCustomerFields(customer), newCustomer: null };
  }

  const match = await findCustomerByGuestDetails(context, choice);
  if (match) return resolveCustomer(transaction, context, { kind: 'existing', customer_id: match.id });
  const newCustomer = createCustomer(
    { id: customers.doc().id, name: choice.name, phone: choice.phone, email: null, notes: '', is_guest: true },
    context.now,
  );
  return { fields: toCustomerFields(newCustomer), newCustomer };
}

/** A service in `alreadyBooked` keeps its booked name, price and duration; any other must be on offer. */
export async function resolveServices(
  transaction: Transaction,
  context: ShopContext,
  serviceIds: readonly string[],
  alreadyBooked: readonly BookedService[],
): Promise<BookedService[]> {
  const services = await readRequiredDocuments(transaction, getShopCollection(context, 'services'), serviceIds);
  return services.map((service) => {
    const booked = alreadyBooked.find((item) => item.service_id === service.id);
    if (booked) return booked;
    if (!isOffered(service)) throw new Refusal('service_unavailable', `Service ${service.id} is not available`);
    return toBookedService(service);
  });
}
