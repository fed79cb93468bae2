import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useInvitationCode } from '@/hooks/auth/useInvitationCode';
import { useResumeAfterSignIn } from '@/hooks/auth/useResumeAfterSignIn';
import { useSignInFlow } from '@/hooks/auth/useSignInFlow';
import { useUid } from '@/hooks/auth/useUid';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignUpStep } from './SignUpStep';

interface SignInStepsProps {
  /** The unvalidated parameter of the invitation link that opened the flow. */
  referralCode?: string;
}

export function SignInSteps({ referralCode }: SignInStepsProps): ReactElement {
  const { step, email, sendCode, verifyCode, returnToEmailStep } = useSignInFlow();
  const isGuest = useUid() === null;
  const invitationCode = useInvitationCode(referralCode);

  usePreventRemove(isGuest && step.name === 'code', returnToEmailStep);
  useDiscardGuard(isGuest && step.name === 'signUp');
  const gatedAction = useResumeAfterSignIn();

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={email}
          actionDescription={gatedAction?.description}
          invitationCode={invitationCode}
          onSendCode={sendCode}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={email}
          actionDescription={gatedAction?.description}
          onVerify={verifyCode}
          onResend={() => sendCode(email)}
          onChangeEmail={returnToEmailStep}
        />
      );
    case 'signUp':
      return (
        <SignUpStep
          signUpTicket={step.signUpTicket}
          invitationCode={invitationCode}
          onRestart={returnToEmailStep}
        />
      );
  }
}
