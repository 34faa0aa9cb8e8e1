import { replaceCustomerCopies } from '../../src/customers/customer-copies';
import { handleEraseCustomer } from '../../src/customers/erase-customer';
import { handleMergeCustomers } from '../../src/customers/merge-customers';
import { createAccessToken, findAccessToken } from '../../src/portal/access-tokens';
import {
  createBookableShop,
  createHandlerContext,
  createTestAppointment,
  createTestCustomer,
  getShopInstant,
  listDocuments,
  readDocument,
} from '../support';
import { createPaidVisit, findCollectionsWithText } from './test-history';

async function createShopWithDuplicate() {
  const testShop = await createBookableShop();
  const guest = await createTestCustomer(testShop, {
    name: 'Jonny W',
    phone: testShop.customer.phone,
    notes: 'No. 2',
    is_guest: true,
  });
  await createPaidVisit(testShop, testShop.customer, '10:00');
  await createPaidVisit(testShop, guest, '11:00');
  return {
    testShop,
    guest,
    context: createHandlerContext(testShop),
    request: { kept_id: testShop.customer.id, removed_id: guest.id },
  };
}

const MERGED_CUSTOMER = {
  name: 'Jonas Weber',
  notes: 'No. 2',
  is_guest: false,
  summary: { visit_count: 2, spend_minor: 5000 },
};

describe('mergeCustomers', () => {
  test('leaves one customer with both histories', async () => {
    const { testShop, context, request } = await createShopWithDuplicate();

    await handleMergeCustomers(context, request);

    expect(await listDocuments(testShop, 'customers')).toMatchObject([MERGED_CUSTOMER]);
  });

  test('leaves no reference to the removed customer', async () => {
    const { testShop, guest, context, request } = await createShopWithDuplicate();

    await handleMergeCustomers(context, request);

    expect([
      await findCollectionsWithText(testShop, guest.id),
      await findCollectionsWithText(testShop, 'Jonny'),
    ]).toEqual([[], []]);
  });

  test('gives the same result when it is interrupted and then repeated twice', async () => {
    const { testShop, guest, context, request } = await createShopWithDuplicate();
    await replaceCustomerCopies(context, guest.id, testShop.customer);

    await handleMergeCustomers(context, request);
    await handleMergeCustomers(context, request);

    expect(await listDocuments(testShop, 'customers')).toMatchObject([MERGED_CUSTOMER]);
  });

  test('revokes the links and portal access of both', async () => {
    const testShop = await createBookableShop();
    const context = createHandlerContext(testShop);
    const kept = await createTestCustomer(testShop, { portal_enabled: true });
    const tokens = await Promise.all([kept, testShop.customer].map(({ id }) => createAccessToken(context, id, null)));

    await handleMergeCustomers(context, { kept_id: kept.id, removed_id: testShop.customer.id });

    expect(await Promise.all(tokens.map((token) => findAccessToken(context, token)))).toEqual([null, null]);
    expect((await readDocument(testShop, 'customers', kept.id)).portal_enabled).toBe(false);
  });

  test('refuses notes that do not fit together', async () => {
    const testShop = await createBookableShop();
    const [kept, removed] = await Promise.all(
      ['a', 'b'].map((letter) => createTestCustomer(testShop, { notes: letter.repeat(1500) })),
    );

    const merge = handleMergeCustomers(createHandlerContext(testShop), { kept_id: kept.id, removed_id: removed.id });

    await expect(merge).rejects.toMatchObject({ reason: 'merged_notes_too_long' });
  });
});

describe('eraseCustomer', () => {
  test('leaves no id, name, phone or note in any collection', async () => {
    const testShop = await createBookableShop();
    const context = createHandlerContext(testShop);
    const { id, name, phone } = testShop.customer;
    await createPaidVisit(testShop, testShop.customer);
    await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', 3) });
    await createAccessToken(context, id, null);

    await handleEraseCustomer(context, { customer_id: id });

    const matches = await Promise.all(
      [id, name, String(phone), 'Scar'].map((text) => findCollectionsWithText(testShop, text)),
    );
    expect(matches).toEqual([[], [], [], []]);
  });

  test('keeps the revenue and the payment, also when it is repeated', async () => {
    const testShop = await createBookableShop();
    const { date } = await createPaidVisit(testShop, testShop.customer);
    const request = { customer_id: testShop.customer.id };

    await handleEraseCustomer(createHandlerContext(testShop), request);
    await handleEraseCustomer(createHandlerContext(testShop), request);

    expect((await readDocument(testShop, 'daily_stats', date)).workers[testShop.worker.id].revenue_minor).toBe(2500);
    expect(await listDocuments(testShop, 'sales')).toMatchObject([{ services_minor: 2500, customer_name: null }]);
  });
});
