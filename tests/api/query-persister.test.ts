import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { queryKeys } from '@/api/query-keys';
import { createQueryPersister } from '@/api/query-persister';
import { createFakeDevice } from '@dev/fakes/device';
import { createFakeStorage } from '@dev/fakes/storage';

async function saveAndRestoreCache(queryClient: QueryClient) {
  const persister = createQueryPersister(createFakeStorage(createFakeDevice()), () => true);
  await persistQueryClientSave({ queryClient, persister });
  const restoredClient = new QueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, persister });
  return restoredClient;
}

it('saves the 20 most recently loaded scans', async () => {
  const queryClient = new QueryClient();
  const scanIds = Array.from({ length: 25 }, (_, index) => `scan-${index}`);
  scanIds.forEach((scanId, index) => {
    queryClient.setQueryData(queryKeys.scan(scanId), scanId, { updatedAt: index + 1 });
  });

  const restoredClient = await saveAndRestoreCache(queryClient);

  const restoredScans = restoredClient.getQueriesData({ queryKey: queryKeys.scans });
  expect(restoredScans.map(([, scanId]) => scanId)).toEqual(scanIds.slice(5));
});

it('saves no permission status', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData([...queryKeys.permissions, 'camera'], 'granted');

  const restoredClient = await saveAndRestoreCache(queryClient);

  expect(restoredClient.getQueriesData({ queryKey: queryKeys.permissions })).toEqual([]);
});
