import {
  eraseCustomerOperation,
  importCustomersOperation,
  mergeCustomersOperation,
  previewCustomerImportOperation,
  saveCustomerOperation,
  setCustomerBlockedOperation,
} from '@chairday/domain';
import { createShopCallable } from '../platform/callable';
import { handleEraseCustomer } from './erase-customer';
import { handleImportCustomers } from './import-customers';
import { handleMergeCustomers } from './merge-customers';
import { handlePreviewCustomerImport } from './preview-import';
import { handleSaveCustomer } from './save-customer';
import { handleSetCustomerBlocked } from './set-customer-blocked';

export const saveCustomer = createShopCallable(saveCustomerOperation, handleSaveCustomer);
export const setCustomerBlocked = createShopCallable(setCustomerBlockedOperation, handleSetCustomerBlocked);
export const mergeCustomers = createShopCallable(mergeCustomersOperation, handleMergeCustomers);
export const eraseCustomer = createShopCallable(eraseCustomerOperation, handleEraseCustomer);
export const previewCustomerImport = createShopCallable(previewCustomerImportOperation, handlePreviewCustomerImport, {
  memory: '1GiB',
  timeoutSeconds: 120,
});
export const importCustomers = createShopCallable(importCustomersOperation, handleImportCustomers);
