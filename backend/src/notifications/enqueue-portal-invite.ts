import type { DocumentReference } from 'firebase-admin/firestore';
import type { ShopContext } from '../platform/dependencies';
import { getEntryCollection, type OutboxEntry } from './outbox';

/** A transaction or a batch. */
interface EntryWriter {
  create: (reference: DocumentReference<OutboxEntry>, entry: OutboxEntry) => unknown;
}

/** The invitation is sent only if the customer's `portal_enabled` is still set at delivery. */
export function enqueuePortalInvite(writer: EntryWriter, context: ShopContext, customerId: string): void {
  const reference = getEntryCollection(context).doc();
  writer.create(reference, {
    id: reference.id,
    changes: [],
    alert_ids: [],
    customer_id: customerId,
    actor_id: null,
    deliver_at: context.now,
  });
}
