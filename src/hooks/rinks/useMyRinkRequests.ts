import type { RinkRequest } from '@fresh-sheet/domain/rinks/rinkRequest';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createRinkRequestsSource } from '@/lib/api/rinks';

/** Follows the signed-in user's requests to list a rink, newest first. */
export function useMyRinkRequests(): UseQueryResult<RinkRequest[]> {
  return useAccountQuery(createRinkRequestsSource);
}
