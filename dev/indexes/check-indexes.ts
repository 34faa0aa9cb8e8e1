import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import { getServerUrl, type LocalEnvironment } from '../environments';
import { ROOT_DIRECTORY } from '../paths';
import {
  addIndex,
  describeIndex,
  findMissingIndexes,
  indexFileSchema,
  indexUsageSchema,
  type CompositeIndex,
} from './index-coverage';
import { listProjectIds } from './project-registry';

const INDEX_FILE_NAME = firebaseConfig.firestore.indexes;

// The emulator enforces no indexes. This undocumented endpoint lists the ones that its queries would have needed.
async function fetchUsedIndexes(environment: LocalEnvironment): Promise<CompositeIndex[]> {
  const usedIndexes: CompositeIndex[] = [];
  for (const projectId of listProjectIds(environment)) {
    const url = `${getServerUrl(environment, 'firestore')}/emulator/v1/projects/${projectId}:indexUsage`;
    const response = await fetch(`${url}?database=projects/${projectId}/databases/(default)`);
    if (!response.ok) throw new Error(`${url} answered ${response.status}`);
    usedIndexes.push(...indexUsageSchema.parse(await response.json()));
  }
  return usedIndexes;
}

/** Throws when the index file lacks an index that a query needed, or adds it when `CHAIRDAY_WRITE_INDEXES=1`. */
export async function checkIndexes(environment: LocalEnvironment): Promise<void> {
  const usedIndexes = await fetchUsedIndexes(environment);
  const filePath = path.join(ROOT_DIRECTORY, INDEX_FILE_NAME);
  const file = indexFileSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  const missingIndexes = findMissingIndexes(file, usedIndexes);
  const missingList = missingIndexes.map((index) => `\n  ${describeIndex(index)}`).join('');

  if (missingIndexes.length === 0) {
    console.log(`${INDEX_FILE_NAME} covers every query that ran.`);
  } else if (process.env.CHAIRDAY_WRITE_INDEXES === '1') {
    for (const index of missingIndexes) addIndex(file, index);
    writeFileSync(filePath, `${JSON.stringify(file, null, 2)}\n`);
    console.log(`Added to ${INDEX_FILE_NAME}:${missingList}`);
  } else {
    throw new Error(
      `${INDEX_FILE_NAME} lacks these indexes. Run again with CHAIRDAY_WRITE_INDEXES=1 to add them.${missingList}`,
    );
  }
}
