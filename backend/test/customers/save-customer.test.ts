import { getCustomerDetails, type Customer, type CustomerDetails } from '@chairday/domain';
import { handleSaveCustomer } from '../../src/customers/save-customer';
import { handleSetCustomerBlocked } from '../../src/customers/set-customer-blocked';
import { createAccessToken, findAccessToken } from '../../src/portal/access-tokens';
import {
  createBookableShop,
  createHandlerContext,
  createTestCustomer,
  createTestShop,
  listDocuments,
  readDocument,
  type TestShop,
} from '../support';
import { createPaidVisit, findCollectionsWithText } from './test-history';

const DETAILS = { name: 'Nora Hale', phone: '+4915100000201', email: null, notes: '' };

function editCustomer(
  testShop: TestShop,
  customer: Customer,
  changes: Partial<CustomerDetails>,
  now?: number,
): Promise<Customer> {
  const expected_details = getCustomerDetails(customer);
  const request = { customer_id: customer.id, details: { ...expected_details, ...changes }, expected_details };
  return handleSaveCustomer(createHandlerContext(testShop, { now }), request);
}

test('a repeated create stores one customer', async () => {
  const testShop = await createTestShop();
  const request = { customer_id: 'nora', details: DETAILS, expected_details: null };
  await handleSaveCustomer(createHandlerContext(testShop), request);

  await handleSaveCustomer(createHandlerContext(testShop), request);

  expect(await listDocuments(testShop, 'customers')).toMatchObject([{ ...DETAILS, normalized_name: 'nora hale' }]);
});

test('a create with the name and phone of a customer is refused with that id', async () => {
  const testShop = await createTestShop();
  await createTestCustomer(testShop, { ...DETAILS, id: 'first', name: 'nora hale' });

  const save = handleSaveCustomer(createHandlerContext(testShop), {
    customer_id: 'second',
    details: DETAILS,
    expected_details: null,
  });

  await expect(save).rejects.toMatchObject({ reason: 'customer_exists', details: { customer_id: 'first' } });
});

test('a new name replaces every copy of the old one', async () => {
  const testShop = await createBookableShop();
  await createPaidVisit(testShop, testShop.customer);

  await editCustomer(testShop, testShop.customer, { name: 'Jonas Brandt' });

  expect(await findCollectionsWithText(testShop, 'Weber')).toEqual([]);
});

test('a new phone reaches the appointments, with a new updated_at', async () => {
  const testShop = await createBookableShop();
  const { id } = await createPaidVisit(testShop, testShop.customer);

  await editCustomer(testShop, testShop.customer, { phone: '+4915100000202' }, 4_000_000_000_000);

  expect(await readDocument(testShop, 'appointments', id)).toMatchObject({
    customer_phone: '+4915100000202',
    notes: 'Scar on the neck',
    updated_at: 4_000_000_000_000,
  });
});

test.each([
  ['a new phone revokes', { phone: '+4915100000202' }, false],
  ['a new name keeps', { name: 'Nora Reed' }, true],
])('%s the links and portal access', async (_, changes, hasAccess) => {
  const testShop = await createTestShop();
  const context = createHandlerContext(testShop);
  const customer = await createTestCustomer(testShop, { portal_enabled: true });
  const token = await createAccessToken(context, customer.id, null);

  const { portal_enabled } = await editCustomer(testShop, customer, changes);

  expect([portal_enabled, (await findAccessToken(context, token)) !== null]).toEqual([hasAccess, hasAccess]);
});

test('an edit of an outdated copy is refused with the current details', async () => {
  const testShop = await createTestShop();
  const customer = await createTestCustomer(testShop);
  await editCustomer(testShop, customer, { notes: 'No. 2' });

  await expect(editCustomer(testShop, customer, { notes: 'No. 3' })).rejects.toMatchObject({
    reason: 'outdated_copy',
    details: { current_details: { notes: 'No. 2' } },
  });
});

test('an edit does not recreate a missing customer', async () => {
  const request = { customer_id: 'erased', details: DETAILS, expected_details: DETAILS };

  await expect(handleSaveCustomer(createHandlerContext(await createTestShop()), request)).rejects.toMatchObject({
    reason: 'not_found',
  });
});

test('setCustomerBlocked stores the block', async () => {
  const testShop = await createTestShop();
  const { id } = await createTestCustomer(testShop);

  await handleSetCustomerBlocked(createHandlerContext(testShop), { customer_id: id, online_booking_blocked: true });

  expect((await readDocument(testShop, 'customers', id)).online_booking_blocked).toBe(true);
});
