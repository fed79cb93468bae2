import type { Claim } from '@fresh-sheet/domain/claims/claim';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createClaimsSource } from '@/lib/api/claims';

/** Follows the signed-in user's claims, newest first. */
export function useMyClaims(): UseQueryResult<Claim[]> {
  return useAccountQuery(createClaimsSource);
}
