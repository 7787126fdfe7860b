import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryKey } from '@tanstack/react-query';
import { range } from 'es-toolkit';

import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { persistQueries, restoreQueries } from './queryPersistence';
import { openUserStorage } from './userStorage';

const section = { id: 's', storeId: 'store', name: 'Noodles', sort: 0 };
const sectionKey = queryKeys.document('sections', 's');

async function restartWith(entries: [QueryKey, unknown][]) {
  await openUserStorage('user');
  const queryClient = createQueryClient();
  const stopPersisting = persistQueries(queryClient, 'user');
  for (const [queryKey, data] of entries) queryClient.setQueryData(queryKey, data);
  stopPersisting();

  await openUserStorage('user');
  const restoredClient = createQueryClient();
  restoreQueries(restoredClient);
  return restoredClient;
}

beforeEach(() => AsyncStorage.clear());

it('restores a cached document', async () => {
  const queryClient = await restartWith([[sectionKey, section]]);

  expect(queryClient.getQueryData(sectionKey)).toEqual(section);
});

it('discards only the entry that fails its schema', async () => {
  const listKey = queryKeys.documents('sections', null);

  const queryClient = await restartWith([
    [listKey, [{ id: 5 }]],
    [sectionKey, section],
  ]);

  expect([queryClient.getQueryData(listKey), queryClient.getQueryData(sectionKey)]).toEqual([
    undefined,
    section,
  ]);
});

it('keeps only the first page of a list', async () => {
  const pagesKey = queryKeys.documentPages('sections', null);

  const queryClient = await restartWith([
    [pagesKey, { pages: [[section], [section]], pageParams: [null, [0, 's']] }],
  ]);

  expect(queryClient.getQueryData(pagesKey)).toEqual({ pages: [[section]], pageParams: [null] });
});

it('keeps a cache of Khmer text under 2 MB', async () => {
  const name = 'ក'.repeat(50_000);

  await restartWith(
    range(40).map((index) => [queryKeys.document('sections', `${index}`), { ...section, name }]),
  );

  const byteCount = Buffer.byteLength((await AsyncStorage.getItem('user/user/queries')) ?? '');
  expect(byteCount).toBeGreaterThan(1_000_000);
  expect(byteCount).toBeLessThan(2_000_000);
});
