import {
  applyCustomerDetails,
  createCustomer,
  getCustomerDetails,
  Refusal,
  type Customer,
  type CustomerDetails,
  type RequestOf,
  type saveCustomerOperation,
} from '@chairday/domain';
import { isDeepStrictEqual } from 'node:util';
import { findCustomerByGuestDetails } from '../appointments/resolve-booking';
import type { ShopContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection } from '../platform/firestore';
import { revokeCustomerLinks } from '../portal/access-tokens';
import { replaceCustomerCopies } from './customer-copies';

function hasDetails(customer: Customer, details: CustomerDetails): boolean {
  return isDeepStrictEqual(getCustomerDetails(customer), getCustomerDetails(details));
}

async function addCustomer(context: ShopContext, id: string, details: CustomerDetails): Promise<Customer> {
  const { name, phone } = details;
  const match = phone === null ? undefined : await findCustomerByGuestDetails(context, { name, phone });
  if (match && match.id !== id) {
    throw new Refusal('customer_exists', `Customer ${match.id} has the same name and phone`, { customer_id: match.id });
  }
  const reference = getShopCollection(context, 'customers').doc(id);
  return context.db.runTransaction(async (transaction) => {
    // After a lost reply the record exists, and the form may have been corrected since.
    const stored = (await transaction.get(reference)).data();
    if (stored && !hasDetails(stored, details)) throw createOutdatedRefusal(stored);
    const customer = stored ?? createCustomer({ ...details, id, is_guest: false }, context.now);
    transaction.set(reference, customer);
    return customer;
  });
}

function createOutdatedRefusal(stored: Customer): Refusal {
  return new Refusal('outdated_copy', `Customer ${stored.id} differs from expected_details`, {
    current_details: getCustomerDetails(stored),
  });
}

async function editCustomer(
  context: ShopContext,
  id: string,
  details: CustomerDetails,
  expected: CustomerDetails,
): Promise<Customer> {
  const reference = getShopCollection(context, 'customers').doc(id);
  // The changes follow from the request, not from the stored record, so a retry completes an interrupted edit.
  const hasNewPhone = details.phone !== expected.phone;
  const customer = await context.db.runTransaction(async (transaction) => {
    const stored = getRequiredData(await transaction.get(reference));
    if (!hasDetails(stored, expected) && !hasDetails(stored, details)) throw createOutdatedRefusal(stored);
    const portal_enabled = stored.portal_enabled && !hasNewPhone;
    const edited = { ...applyCustomerDetails(stored, details, context.now), portal_enabled };
    transaction.set(reference, edited);
    return edited;
  });
  if (hasNewPhone) await revokeCustomerLinks(context, id);
  if (hasNewPhone || details.name !== expected.name) await replaceCustomerCopies(context, id, customer);
  return customer;
}

export function handleSaveCustomer(
  context: ShopContext,
  { customer_id, details, expected_details }: RequestOf<typeof saveCustomerOperation>,
): Promise<Customer> {
  return expected_details === null
    ? addCustomer(context, customer_id, details)
    : editCustomer(context, customer_id, details, expected_details);
}
