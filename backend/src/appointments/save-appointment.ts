import type { AppointmentChangeResult, RequestOf, saveAppointmentOperation } from '@chairday/domain';
import type { MemberContext } from '../platform/dependencies';
import { commitAppointmentChange } from './commit-change';
import { planCreation } from './plan-creation';
import { planEdit } from './plan-edit';

export function handleSaveAppointment(
  context: MemberContext,
  request: RequestOf<typeof saveAppointmentOperation>,
): Promise<AppointmentChangeResult> {
  return commitAppointmentChange(context, {
    changeId: request.change_id,
    createPlan: (transaction) =>
      request.expected_version === null
        ? planCreation(transaction, context, request, 'admin')
        : planEdit(transaction, context, request, request.expected_version),
  });
}
