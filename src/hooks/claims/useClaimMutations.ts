import type { Claim } from '@fresh-sheet/domain/claims/claim';
import { startClaimContract, verifyClaimContract } from '@fresh-sheet/domain/claims/claimContracts';
import { useQueryClient } from '@tanstack/react-query';
import { type CallableMutation, useCallable } from '@/hooks/core/useCallable';
import { createClaimsSource } from '@/lib/api/claims';
import { useServices } from '@/lib/providers/ServicesProvider';

interface ClaimMutations {
  start: CallableMutation<typeof startClaimContract>;
  verification: CallableMutation<typeof verifyClaimContract>;
}

export function useClaimMutations(): ClaimMutations {
  const { firebase } = useServices();
  const queryClient = useQueryClient();

  // The screen follows the cached claim, so it advances without waiting for the listener.
  function cacheClaim(claim: Claim): void {
    const { queryKey } = createClaimsSource(firebase, claim.userId);
    queryClient.setQueryData<Claim[]>(queryKey, (claims = []) => [
      claim,
      ...claims.filter(({ id }) => id !== claim.id),
    ]);
  }

  return {
    start: useCallable(startClaimContract, { onSuccess: cacheClaim }),
    verification: useCallable(verifyClaimContract, { onSuccess: cacheClaim }),
  };
}
