import type {
  deleteTimeBlockOperation,
  RequestOf,
  ResponseOf,
  saveTimeBlockOperation,
  TimeBlock,
} from '@chairday/domain';
import type { MemberContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection } from '../platform/firestore';

export async function handleSaveTimeBlock(
  context: MemberContext,
  block: RequestOf<typeof saveTimeBlockOperation>,
): Promise<TimeBlock> {
  if (block.worker_id !== null) getRequiredData(await getShopCollection(context, 'workers').doc(block.worker_id).get());
  await getShopCollection(context, 'time_blocks').doc(block.id).set(block);
  return block;
}

export async function handleDeleteTimeBlock(
  context: MemberContext,
  { id }: RequestOf<typeof deleteTimeBlockOperation>,
): Promise<ResponseOf<typeof deleteTimeBlockOperation>> {
  await getShopCollection(context, 'time_blocks').doc(id).delete();
  return {};
}
