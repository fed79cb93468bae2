import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { isPersistentKey } from './queryKeys';
import { countBytes, MAX_STORED_VALUE_BYTES, QUERY_CACHE_BUDGET_BYTES } from './storageBudget';
import {
  ignoreStorageError,
  listStoredKeys,
  readStoredEntries,
  removeStoredValues,
  serializeStoredValue,
  writeStoredValue,
} from './versionedStorage';

const KEY_PREFIX = 'query:';

const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});

/** The size in bytes of each stored query by storage key, least recently updated first. */
type SizeIndex = Map<string, number>;

function getStorageKey(queryKey: QueryKey): string {
  return KEY_PREFIX + hashKey(queryKey);
}

async function restoreQueries(queryClient: QueryClient, sizeIndex: SizeIndex): Promise<void> {
  const entries = await readStoredEntries(KEY_PREFIX).catch(() => []);
  const storedQueries = entries
    .flatMap(({ key, value, text }) => {
      const result = storedQuerySchema.safeParse(value);
      return result.success ? [{ ...result.data, key, text }] : [];
    })
    .sort((first, second) => first.updatedAt - second.updatedAt);

  for (const { queryKey, data, updatedAt, key, text } of storedQueries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
    sizeIndex.set(key, countBytes(text));
  }
  // An entry that is not in memory would escape both the budget and a sign-out's removal.
  const unreadableKeys = (await listStoredKeys(KEY_PREFIX)).filter((key) => !sizeIndex.has(key));
  await removeStoredValues(unreadableKeys);
}

/** Removes the oldest keys from `sizeIndex` until it fits the budget, and returns them. */
function evictOldestKeys(sizeIndex: SizeIndex): string[] {
  let totalBytes = [...sizeIndex.values()].reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  const evictedKeys: string[] = [];
  for (const [key, sizeBytes] of sizeIndex) {
    if (totalBytes <= QUERY_CACHE_BUDGET_BYTES) break;
    totalBytes -= sizeBytes;
    sizeIndex.delete(key);
    evictedKeys.push(key);
  }
  return evictedKeys;
}

async function storeQuery({ queryKey, state }: Query, sizeIndex: SizeIndex): Promise<void> {
  const key = getStorageKey(queryKey);
  const storedQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
  const sizeBytes = countBytes(serializeStoredValue(storedQuery));
  if (sizeBytes > MAX_STORED_VALUE_BYTES) return;

  sizeIndex.delete(key);
  sizeIndex.set(key, sizeBytes);
  // Both start at once, so that a sign-out's removal is always ordered after this write.
  await Promise.all([
    removeStoredValues(evictOldestKeys(sizeIndex)),
    writeStoredValue(key, storedQuery),
  ]);
}

async function removeQuery({ queryKey }: Query, sizeIndex: SizeIndex): Promise<void> {
  const key = getStorageKey(queryKey);
  sizeIndex.delete(key);
  await removeStoredValues([key]);
}

/** Loads the stored queries into `queryClient`, then mirrors its changes to the device. */
export async function startQueryPersistence(queryClient: QueryClient): Promise<void> {
  const sizeIndex: SizeIndex = new Map();
  await restoreQueries(queryClient, sizeIndex).catch(ignoreStorageError);

  queryClient.getQueryCache().subscribe((event) => {
    if (!isPersistentKey(event.query.queryKey)) return;
    if (event.type === 'removed') removeQuery(event.query, sizeIndex).catch(ignoreStorageError);
    if (event.type === 'updated' && event.action.type === 'success') {
      storeQuery(event.query, sizeIndex).catch(ignoreStorageError);
    }
  });
}
