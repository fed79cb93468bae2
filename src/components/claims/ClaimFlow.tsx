import { type ReactElement, useState } from 'react';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useMyClaims } from '@/hooks/claims/useMyClaims';
import type { RinkDetail } from '@/hooks/rinks/useRinkDetail';
import { ClaimCodeStep } from './ClaimCodeStep';
import { ClaimFormStep } from './ClaimFormStep';
import { ClaimStatusStep } from './ClaimStatusStep';

/** The step comes from the stored claim, so a user who leaves to fetch the code returns to it. */
export function ClaimFlow({ rink }: { rink: RinkDetail }): ReactElement {
  const claimsQuery = useMyClaims();
  const [isEditing, setIsEditing] = useState(false);

  if (!claimsQuery.data) return <QueryFallback query={claimsQuery} />;

  const claim = claimsQuery.data.find(({ rinkId }) => rinkId === rink.id);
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
