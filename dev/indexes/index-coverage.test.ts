import { addIndex, findMissingIndexes } from './index-coverage';

const DATE_FIELD = { fieldPath: 'date', order: 'ASCENDING' };
const START_FIELD = { fieldPath: 'start', order: 'DESCENDING' };
const DECLARED_INDEX = { collectionGroup: 'appointments', queryScope: 'COLLECTION', fields: [DATE_FIELD, START_FIELD] };
const USED_INDEX = {
  ...DECLARED_INDEX,
  fields: [DATE_FIELD, START_FIELD, { fieldPath: '__name__', order: 'DESCENDING' }],
};

test('findMissingIndexes accepts a declared index without its implicit __name__ field', () => {
  expect(findMissingIndexes({ indexes: [DECLARED_INDEX], fieldOverrides: [] }, [USED_INDEX])).toEqual([]);
});

test('findMissingIndexes reports an undeclared index once', () => {
  expect(findMissingIndexes({ indexes: [], fieldOverrides: [] }, [USED_INDEX, USED_INDEX])).toEqual([DECLARED_INDEX]);
});

test('addIndex covers a single-field collection group query with a field override', () => {
  const file = { indexes: [], fieldOverrides: [] };
  const index = { collectionGroup: 'members', queryScope: 'COLLECTION_GROUP', fields: [DATE_FIELD] };

  addIndex(file, index);

  expect(file.indexes).toEqual([]);
  expect(findMissingIndexes(file, [index])).toEqual([]);
});
