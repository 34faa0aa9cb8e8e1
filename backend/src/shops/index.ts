import { createShopOperation, deleteShopOperation, updateShopOperation } from '@chairday/domain';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { createShopCallable, createUserCallable } from '../platform/callable';
import { createDependencies } from '../platform/dependencies';
import type { SecretName } from '../platform/settings';
import { handleCreateShop } from './create-shop';
import { handleDeleteShop, purgeShop, resumePurges } from './delete-shop';
import { handleUpdateShop } from './update-shop';

const secrets: SecretName[] = ['MEDIA_SECRET_ACCESS_KEY'];
const PURGE_OPTIONS = { secrets, timeoutSeconds: 540 };

export const createShop = createUserCallable(createShopOperation, handleCreateShop);
export const updateShop = createShopCallable(updateShopOperation, handleUpdateShop, { secrets });
export const deleteShop = createShopCallable(deleteShopOperation, handleDeleteShop);

export const purgeDeletedShop = onDocumentCreated({ ...PURGE_OPTIONS, document: 'shop_deletions/{shopId}' }, (event) =>
  purgeShop(createDependencies(), event.params.shopId),
);
export const resumeShopPurges = onSchedule({ ...PURGE_OPTIONS, schedule: 'every 60 minutes' }, () =>
  resumePurges(createDependencies()),
);
