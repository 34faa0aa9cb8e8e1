import { UNDO_WINDOW_MS } from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ChangeContext, CommittedChange } from '../appointments/appointment-change';
import { encodeFields } from '../platform/firestore';

/** Adds the outbox entries of `change` to its transaction. It only writes: the transaction's reads have ended. */
export function enqueueChangeMessages(transaction: Transaction, context: ChangeContext, change: CommittedChange): void {
  const outbox = context.db.collection(`shops/${context.shop.id}/outbox`);
  for (const appointment of change.appointments) {
    const fields = { appointment_id: appointment.id, deliver_at: context.now + UNDO_WINDOW_MS };
    transaction.set(outbox.doc(appointment.id), encodeFields(fields), { merge: true });
  }
}
