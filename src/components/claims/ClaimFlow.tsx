import { type ReactElement, useState } from 'react';
import { RinkNotListed } from '@/components/rinks/RinkNotListed';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useMyClaims } from '@/hooks/claims/useMyClaims';
import type { RinkDetailQuery } from '@/hooks/rinks/useRinkDetail';
import { ClaimCodeStep } from './ClaimCodeStep';
import { ClaimFormStep } from './ClaimFormStep';
import { ClaimStatusStep } from './ClaimStatusStep';

/** The step comes from the stored claim, so a user who leaves to fetch the code returns to it. */
export function ClaimFlow({ rinkQuery }: { rinkQuery: RinkDetailQuery }): ReactElement {
  const claimsQuery = useMyClaims();
  const [isEditing, setIsEditing] = useState(false);
  const rink = rinkQuery.data;
  const claims = claimsQuery.data;

  if (rink === null) return <RinkNotListed />;
  if (!rink || !claims) {
    const { error, refetch } = rink ? claimsQuery : rinkQuery;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;
  }

  const claim = claims.find(({ rinkId }) => rinkId === rink.id);
  if (!claim || isEditing) {
    return (
      <ClaimFormStep rink={rink} initialValues={claim} onCodeSent={() => setIsEditing(false)} />
    );
  }
  if (claim.status === 'code_sent') {
    return <ClaimCodeStep claim={claim} onChangeEmail={() => setIsEditing(true)} />;
  }
  return <ClaimStatusStep claim={claim} onClaimAgain={() => setIsEditing(true)} />;
}
