import { deleteTimeBlockOperation, saveTimeBlockOperation } from '@chairday/domain';
import { createShopCallable } from '../platform/callable';
import { handleDeleteTimeBlock, handleSaveTimeBlock } from './time-blocks';

export const saveTimeBlock = createShopCallable(saveTimeBlockOperation, handleSaveTimeBlock);
export const deleteTimeBlock = createShopCallable(deleteTimeBlockOperation, handleDeleteTimeBlock);
