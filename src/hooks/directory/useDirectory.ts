import type { Directory } from '@fresh-sheet/domain/directory/directory';
import { MINUTE_MS, SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { type QueryClient, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { readStoredDirectory, storeDirectory } from '@/lib/offline/directoryStorage';
import { syncDirectory } from '@/lib/offline/syncDirectory';
import { ignoreStorageError } from '@/lib/offline/versionedStorage';
import { useServices } from '@/lib/providers/ServicesProvider';
import type { AppServices } from '@/lib/services/appServices';

// Not a persistent key: the directory is too large for one stored value, and is stored by shard.
const DIRECTORY_QUERY_KEY = ['directory'];
const STALE_TIME_MS = 15 * MINUTE_MS;
const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Publishes the stored directory at once, so that no screen waits for the network. */
async function restoreDirectory(queryClient: QueryClient): Promise<Directory | undefined> {
  const stored = await readStoredDirectory().catch(ignoreStorageError);
  if (!stored) return undefined;
  queryClient.setQueryData(DIRECTORY_QUERY_KEY, stored.directory, { updatedAt: stored.syncedAt });
  return stored.directory;
}

async function loadDirectory(services: AppServices, queryClient: QueryClient): Promise<Directory> {
  const cachedDirectory =
    queryClient.getQueryData<Directory>(DIRECTORY_QUERY_KEY) ??
    (await restoreDirectory(queryClient));
  const { directory, changedShards } = await syncDirectory(services.firebase, cachedDirectory);
  const syncedAt = services.clock.now();
  storeDirectory({ directory, syncedAt }, changedShards).catch(ignoreStorageError);
  return directory;
}

/** Returns every active rink: first from the device, then updated from the server. */
export function useDirectory(): UseQueryResult<Directory> {
  const services = useServices();

  return useQuery({
    queryKey: DIRECTORY_QUERY_KEY,
    queryFn: ({ client }) => loadDirectory(services, client),
    staleTime: STALE_TIME_MS,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
    // Opening the search or a picker must not cost a request.
    refetchOnMount: false,
    retryOnMount: false,
    structuralSharing: false,
  });
}
