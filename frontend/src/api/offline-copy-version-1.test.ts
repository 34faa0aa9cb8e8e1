// The fixture is a copy as version 1.0.0 stored it. When this test fails, change the code and never the fixture.
import fixture from '@chairday/dev/fixtures/schema-version-1/offline-copy.json';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { restoreOfflineCopy } from './offline-copy';
import { getShopQueryKey } from './shop-scope';

test('restoreOfflineCopy restores every entry of a version 1 copy with all of its fields', async () => {
  const owner = { userId: fixture.user_id, shopId: fixture.shop_id };
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await AsyncStorage.setItem(fixture.storage_key, JSON.stringify(fixture.value));

  await restoreOfflineCopy(queryClient, owner);

  const { entries } = fixture.value;
  expect(
    entries.map(({ resource, parameters }) =>
      queryClient.getQueryData(getShopQueryKey(owner, resource, ...parameters)),
    ),
  ).toMatchObject(entries.map((entry) => entry.data));
});
