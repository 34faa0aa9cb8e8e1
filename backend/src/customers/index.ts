import {
  eraseCustomerOperation,
  mergeCustomersOperation,
  saveCustomerOperation,
  setCustomerBlockedOperation,
} from '@chairday/domain';
import { createShopCallable } from '../platform/callable';
import { handleEraseCustomer } from './erase-customer';
import { handleMergeCustomers } from './merge-customers';
import { handleSaveCustomer } from './save-customer';
import { handleSetCustomerBlocked } from './set-customer-blocked';

export const saveCustomer = createShopCallable(saveCustomerOperation, handleSaveCustomer);
export const setCustomerBlocked = createShopCallable(setCustomerBlockedOperation, handleSetCustomerBlocked);
export const mergeCustomers = createShopCallable(mergeCustomersOperation, handleMergeCustomers);
export const eraseCustomer = createShopCallable(eraseCustomerOperation, handleEraseCustomer);
