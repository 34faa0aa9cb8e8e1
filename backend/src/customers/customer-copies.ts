import type { Customer, ShopCollectionName } from '@chairday/domain';
import type { ShopContext } from '../platform/dependencies';
import { encodeFields, getShopCollection } from '../platform/firestore';
import { splitIntoChunks } from './split-into-chunks';

const DOCUMENTS_PER_TRANSACTION = 100;

async function updateCustomerDocuments(
  context: ShopContext,
  name: ShopCollectionName,
  customerId: string,
  fields: object,
): Promise<void> {
  // The query is outside the transactions, where it takes no lock. Each transaction checks the customer again.
  const { docs } = await getShopCollection(context, name).where('customer_id', '==', customerId).select().get();
  for (const documents of splitIntoChunks(docs, DOCUMENTS_PER_TRANSACTION)) {
    await context.db.runTransaction(async (transaction) => {
      for (const snapshot of await transaction.getAll(...documents.map((document) => document.ref))) {
        if (snapshot.get('customer_id') === customerId) transaction.update(snapshot.ref, encodeFields(fields));
      }
    });
  }
}

/**
 * Writes the id, name and phone of `replacement` into the appointments, events, alerts, logs and sales of `customerId`.
 * Null makes them anonymous, and clears the appointments' notes. Safe to repeat.
 */
export async function replaceCustomerCopies(
  context: ShopContext,
  customerId: string,
  replacement: Pick<Customer, 'id' | 'name' | 'phone'> | null,
): Promise<void> {
  const reference = { customer_id: replacement?.id ?? null, customer_name: replacement?.name ?? null };
  const appointmentFields = replacement ? { customer_phone: replacement.phone } : { customer_phone: null, notes: '' };
  const updated_at = context.now;
  await updateCustomerDocuments(context, 'appointments', customerId, {
    ...reference,
    ...appointmentFields,
    updated_at,
  });
  for (const name of ['appointment_events', 'member_alerts', 'notification_logs'] as const) {
    await updateCustomerDocuments(context, name, customerId, reference);
  }
  await updateCustomerDocuments(context, 'sales', customerId, { ...reference, updated_at });
}
