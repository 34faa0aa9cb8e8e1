import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { createSampleWorker } from '../../test/support/sample-documents';
import { eraseOfflineCopies, restoreOfflineCopy, startSavingOfflineCopy } from './offline-copy';

const OWNER = { userId: 'ann', shopId: 'shop' };
const STORAGE_KEY = 'chairday.offline-copy/ann/shop';
const WORKERS_KEY = ['shops', 'shop', 'workers'];

function createCopyText(version: number): string {
  const entries = [{ resource: 'workers', parameters: [], data: [createSampleWorker()] }];
  return JSON.stringify({ version, visible_date: '2027-06-07', entries });
}

let queryClient: QueryClient;
beforeEach(async () => {
  jest.useFakeTimers();
  queryClient = new QueryClient();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('restores the entries as stale data', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, createCopyText(1));

  await restoreOfflineCopy(queryClient, OWNER);

  expect(queryClient.getQueryState(WORKERS_KEY)).toMatchObject({ data: [{ name: 'Marco' }], dataUpdatedAt: 0 });
});

test.each([
  ['another version', createCopyText(2)],
  ['truncated text', createCopyText(1).slice(0, 80)],
])('ignores a copy with %s', async (_title, text) => {
  await AsyncStorage.setItem(STORAGE_KEY, text);

  await restoreOfflineCopy(queryClient, OWNER);

  expect(queryClient.getQueryData(WORKERS_KEY)).toBeUndefined();
});

test('erases the copies of one user only', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{}');
  await AsyncStorage.setItem('chairday.offline-copy/anna/shop', '{}');

  await eraseOfflineCopies('ann');

  expect(await AsyncStorage.getAllKeys()).toEqual(['chairday.offline-copy/anna/shop']);
});

test('a pending save does not write an erased copy again', async () => {
  startSavingOfflineCopy(queryClient, OWNER, null);
  queryClient.setQueryData(['shops', 'shop', 'shop'], { shop: { timezone: 'UTC' } });

  await eraseOfflineCopies('ann');
  await jest.advanceTimersByTimeAsync(1000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
