import {
  Refusal,
  UNDO_WINDOW_MS,
  type Appointment,
  type AppointmentChangeResult,
  type AppointmentEvent,
  type RequestOf,
  type undoAppointmentChangeOperation,
} from '@chairday/domain';
import type { MemberContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection } from '../platform/firestore';
import type { AppointmentChange } from './appointment-change';
import { commitAppointmentChange, readChangeEvents } from './commit-change';

function planUndo({ member, now }: MemberContext, event: AppointmentEvent, current: Appointment): AppointmentChange {
  const createRefusal = (cause: string): Refusal =>
    new Refusal('undo_unavailable', `Change ${event.change_id} cannot be undone: ${cause}`);

  if (event.before === null || !['moved', 'status_changed'].includes(event.kind)) {
    throw createRefusal(`its kind is ${event.kind}`);
  }
  if (event.actor?.user_id !== member.user_id) throw createRefusal('it has another author');
  if (now - event.created_at > UNDO_WINDOW_MS) throw createRefusal(`it is older than ${UNDO_WINDOW_MS} ms`);
  if (current.version !== event.version) throw createRefusal(`appointment ${current.id} has changed since`);
  if (current.sale_id !== null) throw createRefusal(`appointment ${current.id} has a payment`);
  return { kind: 'undone', before: current, after: { ...current, ...event.before } };
}

export async function handleUndoAppointmentChange(
  context: MemberContext,
  request: RequestOf<typeof undoAppointmentChangeOperation>,
): Promise<AppointmentChangeResult> {
  const events = await readChangeEvents(context, request.change_id);
  if (events.length === 0) throw new Refusal('undo_unavailable', `Change ${request.change_id} does not exist`);

  return commitAppointmentChange(context, {
    changeId: `undo-${request.change_id}`,
    createPlan: async (transaction) => {
      const changes = events.map(async (event) => {
        const snapshot = await transaction.get(getShopCollection(context, 'appointments').doc(event.appointment_id));
        return planUndo(context, event, getRequiredData(snapshot));
      });
      return { changes: await Promise.all(changes), overrides: 'overlap_only' };
    },
  });
}
