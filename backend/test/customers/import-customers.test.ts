import { previewCustomerImportOperation, type ImportPreview } from '@chairday/domain';
import { handleImportCustomers } from '../../src/customers/import-customers';
import { handlePreviewCustomerImport } from '../../src/customers/preview-import';
import { handleSaveCustomer } from '../../src/customers/save-customer';
import {
  createCallableClient,
  createHandlerContext,
  createLiveTestShop,
  createTestCustomer,
  createTestShop,
  listDocuments,
  type TestShop,
} from '../support';
import { createWorkbook } from './test-files';

const NORA = { name: 'Nora Hale', phone: '+4915100000201', email: null, notes: '' };
const OMAR = { name: 'Omar Reed', phone: null, email: null, notes: '' };
const FILE_TEXT = 'Name,Phone\nNora Hale,0151 00000201\nOmar Reed,';

function previewText(testShop: TestShop, text: string): Promise<ImportPreview> {
  const request = { file_name: 'clients.csv', content_base64: Buffer.from(text).toString('base64'), mapping: null };
  return handlePreviewCustomerImport(createHandlerContext(testShop), request);
}

test('the preview sorts rows into new, duplicate and rejected', async () => {
  const testShop = await createTestShop();
  await createTestCustomer(testShop, { ...NORA, name: 'NORA HALÉ' });

  const preview = await previewText(testShop, `${FILE_TEXT}\nomar reed,\nKit Hale,0151 00000201\n,0151 00000202`);

  expect(preview).toMatchObject({
    new_customers: [{ name: 'Omar Reed' }, { name: 'Kit Hale' }],
    duplicates: [
      { name: 'Nora Hale', found_in: 'shop' },
      { name: 'omar reed', found_in: 'file' },
    ],
    rejected_rows: [{ rowNumber: 6, reason: 'missing_name' }],
  });
});

test('the preview finds duplicates in a shop that is much larger than the file', async () => {
  const testShop = await createTestShop();
  await Promise.all([NORA, {}, {}, {}, {}].map((fields) => createTestCustomer(testShop, fields)));

  expect((await previewText(testShop, FILE_TEXT)).new_customers).toEqual([OMAR]);
});

test('the preview returns the columns when none is recognised as the name', async () => {
  const preview = await previewText(await createTestShop(), 'Who,Phone\nNora Hale,0151 00000201');

  expect(preview.layout?.columns[0]).toEqual({ index: 0, title: 'Who', sample: 'Nora Hale' });
});

test('after an interrupted import, the preview lists only the rest as new', async () => {
  const testShop = await createTestShop();
  await handleImportCustomers(createHandlerContext(testShop), { customers: [NORA] });

  expect((await previewText(testShop, FILE_TEXT)).new_customers).toEqual([OMAR]);
});

test('a customer who was renamed after the import is still a duplicate', async () => {
  const testShop = await createTestShop();
  const context = createHandlerContext(testShop);
  await handleImportCustomers(context, { customers: [NORA] });
  const [imported] = await listDocuments(testShop, 'customers');
  await handleSaveCustomer(context, {
    customer_id: imported.id,
    details: { ...NORA, name: 'Nora Reed' },
    expected_details: NORA,
  });

  expect((await previewText(testShop, FILE_TEXT)).new_customers).toEqual([OMAR]);
});

test('a repeated batch adds nothing', async () => {
  const context = createHandlerContext(await createTestShop());
  await handleImportCustomers(context, { customers: [NORA, OMAR] });

  expect(await handleImportCustomers(context, { customers: [NORA, OMAR] })).toEqual({ created_count: 0 });
});

test('an import writes no collection but customers, so it sends no message', async () => {
  const testShop = await createTestShop();

  await handleImportCustomers(createHandlerContext(testShop), { customers: [NORA] });

  const collections = await testShop.db.doc(`shops/${testShop.shop.id}`).listCollections();
  expect(collections.map(({ id }) => id).sort()).toEqual(['customers', 'members']);
});

test('the bundled callable loads the parser and reads a workbook', async () => {
  const { owner, shop } = await createLiveTestShop();
  const client = await createCallableClient(owner, shop.id);
  const content_base64 = Buffer.from(
    createWorkbook({
      Clients: [
        ['Name', 'Phone'],
        ['Nora Hale', 4915100000201],
      ],
    }),
  ).toString('base64');

  const preview = await client.call(previewCustomerImportOperation, {
    file_name: 'a.xlsx',
    content_base64,
    mapping: null,
  });

  expect(preview.new_customers).toEqual([NORA]);
});
