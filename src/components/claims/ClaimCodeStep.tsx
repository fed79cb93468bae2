import type { Claim } from '@fresh-sheet/domain/claims/claim';
import type { ReactElement } from 'react';
import { CodeStep } from '@/components/auth/CodeStep';
import { useClaimMutations } from '@/hooks/claims/useClaimMutations';
import { usePushExplanation } from '@/hooks/notifications/usePushExplanation';
import { playSuccessHaptic } from '@/lib/device/haptics';

interface ClaimCodeStepProps {
  claim: Claim;
  onChangeEmail: () => void;
}

export function ClaimCodeStep({ claim, onChangeEmail }: ClaimCodeStepProps): ReactElement {
  const { start, verification } = useClaimMutations();
  const explainPush = usePushExplanation();
  const { rinkId, roleStatement, businessEmail } = claim;

  async function verifyCode(code: string): Promise<void> {
    await verification.mutateAsync({ rinkId, code });
    playSuccessHaptic();
    explainPush('claim');
  }

  return (
    <CodeStep
      email={businessEmail}
      actionDescription="pass your claim to a moderator"
      onVerify={verifyCode}
      onResend={() => start.mutateAsync({ rinkId, roleStatement, businessEmail })}
      onChangeEmail={onChangeEmail}
    />
  );
}
