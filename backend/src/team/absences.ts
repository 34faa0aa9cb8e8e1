import type { Absence, deleteAbsenceOperation, RequestOf, ResponseOf, saveAbsenceOperation } from '@chairday/domain';
import type { MemberContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection } from '../platform/firestore';

export async function handleSaveAbsence(
  context: MemberContext,
  absence: RequestOf<typeof saveAbsenceOperation>,
): Promise<Absence> {
  getRequiredData(await getShopCollection(context, 'workers').doc(absence.worker_id).get());
  await getShopCollection(context, 'absences').doc(absence.id).set(absence);
  return absence;
}

export async function handleDeleteAbsence(
  context: MemberContext,
  { id }: RequestOf<typeof deleteAbsenceOperation>,
): Promise<ResponseOf<typeof deleteAbsenceOperation>> {
  await getShopCollection(context, 'absences').doc(id).delete();
  return {};
}
