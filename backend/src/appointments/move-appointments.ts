import {
  getAppointmentTimes,
  type AppointmentChangeResult,
  type moveAppointmentsOperation,
  type RequestOf,
} from '@chairday/domain';
import type { AppointmentChange, ChangeContext } from './appointment-change';
import { commitAppointmentChange } from './commit-change';
import { assertActive, readAppointmentAtVersion } from './read-appointments';

export function handleMoveAppointments(
  context: ChangeContext,
  request: RequestOf<typeof moveAppointmentsOperation>,
): Promise<AppointmentChangeResult> {
  return commitAppointmentChange(context, {
    changeId: request.change_id,
    createPlan: async (transaction) => {
      const changes = request.moves.map(async (move): Promise<AppointmentChange> => {
        const before = await readAppointmentAtVersion(transaction, context, move.appointment_id, move.expected_version);
        assertActive(before);
        const times = getAppointmentTimes(move.start, before.services, context.shop.timezone);
        return { kind: 'moved', before, after: { ...before, ...times, worker_id: move.worker_id } };
      });
      return { changes: await Promise.all(changes), overrides: request.overrides };
    },
  });
}
