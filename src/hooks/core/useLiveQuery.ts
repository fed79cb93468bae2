import { skipToken, type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import type { LiveSource } from '@/lib/api/liveSource';
import { listenerPoolAtom } from '@/lib/stores/listenerPool';
import { useIsScreenVisible } from './useIsScreenVisible';

const DISABLED_QUERY_KEY = ['disabled'];

/**
 * Returns the cached data of `source` at once and follows the server while the screen is visible.
 * `source` must be memoized. Null disables the query, and `isPaused` only its listener.
 */
export function useLiveQuery<Data>(
  source: LiveSource<Data> | null,
  { isPaused = false } = {},
): UseQueryResult<Data> {
  const queryClient = useQueryClient();
  const listenerPool = useAtomValue(listenerPoolAtom);
  const isListening = useIsScreenVisible() && !isPaused;
  // The listener supplies the data. `queryFn` runs only on refetch, to avoid a second billed read.
  const query = useQuery<Data>({
    queryKey: source?.queryKey ?? DISABLED_QUERY_KEY,
    queryFn: source?.fetch ?? skipToken,
    enabled: false,
    initialData: () => source?.findListedCopy?.(queryClient)?.data,
    initialDataUpdatedAt: () => source?.findListedCopy?.(queryClient)?.updatedAt,
  });
  const { refetch } = query;

  useEffect(() => {
    if (!source || !isListening) return;
    return listenerPool.subscribe(source, {
      onData: (data) => {
        // A fetch that is still in flight must not overwrite this newer snapshot.
        queryClient.cancelQueries({ queryKey: source.queryKey, exact: true });
        queryClient.setQueryData(source.queryKey, data);
      },
      // A fetch turns the cause into query state: an offline error, null data or fresh data.
      onInterruption: () => refetch({ cancelRefetch: false }),
    });
  }, [source, isListening, listenerPool, queryClient, refetch]);

  return query;
}
