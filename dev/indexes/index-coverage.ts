import { z } from 'zod';

const indexFieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});

const compositeIndexSchema = z.looseObject({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(indexFieldSchema),
});
export type CompositeIndex = z.output<typeof compositeIndexSchema>;

const fieldOverrideSchema = z.looseObject({
  collectionGroup: z.string(),
  fieldPath: z.string(),
  indexes: z.array(indexFieldSchema.omit({ fieldPath: true }).extend({ queryScope: z.string() })),
});

/** The format of `firestore.indexes.json`. */
export const indexFileSchema = z.object({
  indexes: z.array(compositeIndexSchema),
  fieldOverrides: z.array(fieldOverrideSchema),
});
export type IndexFile = z.output<typeof indexFileSchema>;

/** The reply of the emulator's `indexUsage` endpoint, as the indexes that it names. */
export const indexUsageSchema = z
  .object({
    reports: z
      .array(
        z.object({ index: z.object({ name: z.string(), queryScope: z.string(), fields: z.array(indexFieldSchema) }) }),
      )
      .default([]),
  })
  .transform(({ reports }) =>
    reports.map(({ index: { name, queryScope, fields } }): CompositeIndex => ({
      collectionGroup: name.split('/').at(-3) ?? '',
      queryScope,
      fields,
    })),
  );

/** Firestore appends `__name__` to every index, in the direction of the last field. */
function removeImplicitField(index: CompositeIndex): CompositeIndex {
  const [previous, last] = index.fields.slice(-2);
  const isImplicit = last?.fieldPath === '__name__' && last.order === (previous?.order ?? 'ASCENDING');
  return isImplicit ? { ...index, fields: index.fields.slice(0, -1) } : index;
}

export function describeIndex({ collectionGroup, queryScope, fields }: CompositeIndex): string {
  const fieldList = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig ?? ''}`);
  return `${collectionGroup} (${queryScope}): ${fieldList.join(', ')}`;
}

/** The indexes in `usedIndexes` that `file` does not declare, each once. */
export function findMissingIndexes(file: IndexFile, usedIndexes: CompositeIndex[]): CompositeIndex[] {
  const singleFieldIndexes = file.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] })),
  );
  const declared = new Set([...file.indexes.map(removeImplicitField), ...singleFieldIndexes].map(describeIndex));
  const used = new Map(usedIndexes.map(removeImplicitField).map((index) => [describeIndex(index), index]));
  return [...used].filter(([description]) => !declared.has(description)).map(([, index]) => index);
}

/** An override replaces a field's automatic indexes, so a new one restates them. */
const AUTOMATIC_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

/** Adds `index` to `file`: as a composite index, or as a field override when it has one field. */
export function addIndex(file: IndexFile, index: CompositeIndex): void {
  const [field, ...otherFields] = index.fields;
  if (!field || otherFields.length > 0) {
    file.indexes.push(index);
    return;
  }
  const { collectionGroup, queryScope } = index;
  const { fieldPath, ...mode } = field;
  const override = file.fieldOverrides.find(
    (item) => item.collectionGroup === collectionGroup && item.fieldPath === fieldPath,
  );
  if (override) override.indexes.push({ queryScope, ...mode });
  else
    file.fieldOverrides.push({ collectionGroup, fieldPath, indexes: [...AUTOMATIC_INDEXES, { queryScope, ...mode }] });
}
