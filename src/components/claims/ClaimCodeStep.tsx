import type { Claim } from '@fresh-sheet/domain/claims/claim';
import type { ReactElement } from 'react';
import { CodeStep } from '@/components/auth/CodeStep';
import { useClaimMutations } from '@/hooks/claims/useClaimMutations';
import { playSuccessHaptic } from '@/lib/device/haptics';

interface ClaimCodeStepProps {
  claim: Claim;
  onChangeEmail: () => void;
}

export function ClaimCodeStep({ claim, onChangeEmail }: ClaimCodeStepProps): ReactElement {
  const { start, verification } = useClaimMutations();
  const { rinkId, roleStatement, businessEmail } = claim;

  return (
    <CodeStep
      email={businessEmail}
      actionDescription="pass your claim to a moderator"
      onVerify={(code) => verification.mutateAsync({ rinkId, code }).then(playSuccessHaptic)}
      onResend={() => start.mutateAsync({ rinkId, roleStatement, businessEmail })}
      onChangeEmail={onChangeEmail}
    />
  );
}
