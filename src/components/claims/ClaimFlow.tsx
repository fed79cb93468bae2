import { type ReactElement, useState } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useMyClaims } from '@/hooks/claims/useMyClaims';
import type { RinkDetail } from '@/hooks/rinks/useRinkDetail';
import { ClaimCodeStep } from './ClaimCodeStep';
import { ClaimFormStep } from './ClaimFormStep';
import { ClaimStatusStep } from './ClaimStatusStep';

/** The step comes from the stored claim, so a user who leaves to fetch the code returns to it. */
export function ClaimFlow({ rink }: { rink: RinkDetail }): ReactElement {
  const { data: claims, error, refetch } = useMyClaims();
  const [isEditing, setIsEditing] = useState(false);

  if (!claims) return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;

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
