import { type SignUpTicket, signUpFormSchema } from '@fresh-sheet/domain/accounts/accountContracts';
import { getErrorMessage, getRefusal } from '@fresh-sheet/domain/refusals/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { StepHeader } from '@/components/ui/StepHeader';
import { useSignUp } from '@/hooks/auth/useSignUp';
import { TermsAgreement } from './TermsAgreement';

interface SignUpStepProps {
  signUpTicket: SignUpTicket;
  invitationCode: string | null;
  onRestart: () => void;
}

function isReferralRefusal(error: unknown): boolean {
  return getRefusal(error)?.errorCode.startsWith('referral_') ?? false;
}

export function SignUpStep({
  signUpTicket,
  invitationCode,
  onRestart,
}: SignUpStepProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: { displayName: '', referralCode: invitationCode, hasAcceptedTerms: false },
  });
  const terms = useController({ control, name: 'hasAcceptedTerms' });
  const { mutate: signUp, error, isPending } = useSignUp();

  function showReferralError(signUpError: Error): void {
    if (!isReferralRefusal(signUpError)) return;
    setError('referralCode', { message: getErrorMessage(signUpError) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit((fields) =>
    signUp({ ...fields, signUpTicket }, { onError: showReferralError }),
  );
  const requestErrorMessage = error && !isReferralRefusal(error) ? getErrorMessage(error) : null;

  return (
    <FormScreen
      footer={
        // The checkbox's error shows here because the keyboard may be covering the checkbox.
        <ActionBar errorMessage={terms.fieldState.error?.message ?? requestErrorMessage}>
          {getRefusal(error)?.errorCode === 'sign_up_expired' ? (
            <Button label="Confirm e-mail again" onPress={onRestart} />
          ) : (
            <Button label="Create account" isLoading={isPending} onPress={submitForm} />
          )}
        </ActionBar>
      }
    >
      <StepHeader icon="person-add-outline" title="Welcome to the rink">
        Your e-mail is confirmed. What should other skaters call you?
      </StepHeader>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="Anyone can see it on your reports and reviews."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="referralCode"
        label="Referral code (optional)"
        placeholder="From the friend who invited you"
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <TermsAgreement isAccepted={terms.field.value} onChange={terms.field.onChange} />
    </FormScreen>
  );
}
