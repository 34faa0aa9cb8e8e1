import {
  customerSchema,
  getCustomerIdentity,
  isRefusal,
  normalizeName,
  parseStoredDocument,
  tableLayoutSchema,
  type CustomerDetails,
  type ImportPreview,
  type previewCustomerImportOperation,
  type RequestOf,
} from '@chairday/domain';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection } from '../platform/firestore';
import { getImportedCustomerId } from './import-customers';
import type { ParsedCustomerFile } from './parse-customer-file';
import { splitIntoChunks } from './split-into-chunks';

/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

const storedDetailsSchema = customerSchema.pick({ id: true, name: true, phone: true, email: true, notes: true });

/** Reads the customers that `rows` can duplicate: by name and id, or all of them when those are fewer reads. */
async function readCandidates(
  context: ShopContext,
  rows: CustomerDetails[],
): Promise<(CustomerDetails & { id: string })[]> {
  const customers = getShopCollection(context, 'customers').withConverter(null);
  const createQueries = (field: string | FieldPath, values: string[]): Query[] =>
    splitIntoChunks([...new Set(values)], MAX_FILTER_VALUE_COUNT).map((chunk) => customers.where(field, 'in', chunk));

  const maxScanCount = rows.length * 2;
  const customerCount = (
    await customers
      .limit(maxScanCount + 1)
      .count()
      .get()
  ).data().count;
  const queries =
    customerCount <= maxScanCount
      ? [customers]
      : [
          ...createQueries(
            'normalized_name',
            rows.map((row) => normalizeName(row.name)),
          ),
          ...createQueries(
            FieldPath.documentId(),
            rows.map((row) => getImportedCustomerId(context, row)),
          ),
        ];
  const snapshots = await Promise.all(queries.map((query) => query.select('name', 'phone', 'email', 'notes').get()));
  return snapshots.flatMap(({ docs }) => docs.map((document) => parseStoredDocument(storedDetailsSchema, document)));
}

async function createPreview(context: ShopContext, file: ParsedCustomerFile): Promise<ImportPreview> {
  const candidates = await readCandidates(context, file.customers);
  const storedIds = new Set(candidates.map((customer) => customer.id));
  const storedIdentities = new Set(candidates.map(getCustomerIdentity));
  const fileIdentities = new Set<string>();
  const preview: ImportPreview = {
    layout: file.layout,
    new_customers: [],
    duplicates: [],
    rejected_rows: file.rejectedRows,
  };

  for (const details of file.customers) {
    const identity = getCustomerIdentity(details);
    const isStored = storedIdentities.has(identity) || storedIds.has(getImportedCustomerId(context, details));
    if (isStored) preview.duplicates.push({ ...details, found_in: 'shop' });
    else if (fileIdentities.has(identity)) preview.duplicates.push({ ...details, found_in: 'file' });
    else preview.new_customers.push(details);
    fileIdentities.add(identity);
  }
  return preview;
}

export async function handlePreviewCustomerImport(
  context: ShopContext,
  { file_name, content_base64, mapping }: RequestOf<typeof previewCustomerImportOperation>,
): Promise<ImportPreview> {
  const { parseCustomerFile } = await import('./parse-customer-file');
  const bytes = Buffer.from(content_base64, 'base64');
  try {
    const file = await parseCustomerFile({ fileName: file_name, bytes, country: context.shop.country, mapping });
    return await createPreview(context, file);
  } catch (error) {
    if (!isRefusal(error, 'file_name_column_missing')) throw error;
    // The app shows the columns, and asks for the one with the names.
    return {
      layout: tableLayoutSchema.parse(error.details.layout),
      new_customers: [],
      duplicates: [],
      rejected_rows: [],
    };
  }
}
