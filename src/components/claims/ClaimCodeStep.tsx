import type { Claim } from '@fresh-sheet/domain/claims/claim';
import type { ReactElement } from 'react';
import { CodeEntry } from '@/components/auth/CodeEntry';
import { StepHeader } from '@/components/auth/StepHeader';
import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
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
    <FormScreen>
      <StepHeader icon="mail-unread-outline" title="Check your e-mail">
        Enter the code we sent to <AppText variant="bodyStrong">{businessEmail}</AppText> and we'll
        pass your claim to a moderator.
      </StepHeader>
      <CodeEntry
        onVerify={(code) => verification.mutateAsync({ rinkId, code }).then(playSuccessHaptic)}
        onResend={() => start.mutateAsync({ rinkId, roleStatement, businessEmail })}
        onChangeEmail={onChangeEmail}
      />
    </FormScreen>
  );
}
