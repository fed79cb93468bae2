import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Connectivity is only a hint, so a request is always tried and its failure is shown.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: MINUTE_MS,
        // Stored queries are loaded once at start-up, so memory must keep them for offline use.
        gcTime: Number.POSITIVE_INFINITY,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
