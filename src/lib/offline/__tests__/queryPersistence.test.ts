import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { createQueryClient } from '@/lib/providers/queryClient';
import { buildPrivateKey, buildPublicKey, buildTransientKey } from '../queryKeys';
import { startQueryPersistence } from '../queryPersistence';

const RINK_KEY = buildPublicKey('rink');
const RINK_STORAGE_KEY = 'query:["public","rink"]';

/** Two of these fit the budget of 1.5 MB, and three do not. */
const LARGE_TEXT = 'x'.repeat(600_000);

async function launchQueryClient(): Promise<QueryClient> {
  const queryClient = createQueryClient();
  await startQueryPersistence(queryClient);
  return queryClient;
}

async function readRestoredKeys() {
  const queries = (await launchQueryClient()).getQueryCache().getAll();
  return queries.map(({ queryKey }) => queryKey.at(-1)).sort();
}

function storeQueries(queryClient: QueryClient, names: string[], data: string): void {
  for (const name of names) queryClient.setQueryData(buildPublicKey(name), data);
}

describe('startQueryPersistence', () => {
  it('restores data with its update time', async () => {
    const queryClient = await launchQueryClient();
    queryClient.setQueryData(RINK_KEY, { name: 'Cedar Park Rink' }, { updatedAt: 1000 });

    const restartedClient = await launchQueryClient();

    expect(restartedClient.getQueryState(RINK_KEY)).toMatchObject({
      data: { name: 'Cedar Park Rink' },
      dataUpdatedAt: 1000,
    });
  });

  it('does not store transient data', async () => {
    const queryClient = await launchQueryClient();

    queryClient.setQueryData(buildTransientKey('u1', 'contact'), '+14165550123');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('deletes the stored copy of a removed query', async () => {
    const queryClient = await launchQueryClient();
    queryClient.setQueryData(buildPrivateKey('u1', 'favorites'), ['r1']);

    queryClient.removeQueries({ queryKey: buildPrivateKey('u1') });

    expect(await readRestoredKeys()).toEqual([]);
  });

  it('evicts the least recently updated query when the budget is exceeded', async () => {
    storeQueries(await launchQueryClient(), ['a', 'b', 'a', 'c'], LARGE_TEXT);

    expect(await readRestoredKeys()).toEqual(['a', 'c']);
  });

  it('counts restored queries toward the budget', async () => {
    storeQueries(await launchQueryClient(), ['a', 'b'], LARGE_TEXT);

    storeQueries(await launchQueryClient(), ['c'], LARGE_TEXT);

    expect(await readRestoredKeys()).toEqual(['b', 'c']);
  });

  it('does not store a value above 1 MB in UTF-8', async () => {
    storeQueries(await launchQueryClient(), ['a'], 'é'.repeat(500_001));

    expect(await readRestoredKeys()).toEqual([]);
  });

  it.each([
    ['truncated JSON', '{"formatVersion":1,"val'],
    ['a value of another shape', '{"formatVersion":1,"value":7}'],
    [
      'another format version',
      '{"formatVersion":0,"value":{"queryKey":["public","rink"],"data":1,"updatedAt":1}}',
    ],
  ])('deletes only the entry that holds %s', async (_description, storedText) => {
    storeQueries(await launchQueryClient(), ['a'], 'intact');
    await AsyncStorage.setItem(RINK_STORAGE_KEY, storedText);

    await launchQueryClient();

    expect(await AsyncStorage.getAllKeys()).toEqual(['query:["public","a"]']);
  });

  it('keeps data in memory when the storage is full', async () => {
    const queryClient = await launchQueryClient();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    queryClient.setQueryData(RINK_KEY, 'Cedar Park Rink');

    expect(await readRestoredKeys()).toEqual([]);
    expect(queryClient.getQueryData(RINK_KEY)).toBe('Cedar Park Rink');
  });

  it('deletes the entries that the storage fails to read', async () => {
    storeQueries(await launchQueryClient(), ['a'], 'unreadable');
    jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Row too big'));

    await launchQueryClient();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('still stores new data after the restore failed', async () => {
    jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Row too big'));

    storeQueries(await launchQueryClient(), ['a'], 'new');

    expect(await readRestoredKeys()).toEqual(['a']);
  });
});
