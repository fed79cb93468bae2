import { requestSignInCodeContract } from '@fresh-sheet/domain/accounts/accountContracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { StepHeader } from '@/components/ui/StepHeader';
import { SubmitBar } from '@/components/ui/SubmitBar';

interface EmailStepProps {
  initialEmail: string;
  /** The `description` of the gated action, if one opened the flow. */
  actionDescription?: string;
  invitationCode: string | null;
  onSendCode: (email: string) => Promise<void>;
}

export function EmailStep({
  initialEmail,
  actionDescription,
  invitationCode,
  onSendCode,
}: EmailStepProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestSignInCodeContract.request),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({ mutationFn: onSendCode });
  const submitForm = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email);
  });

  return (
    <FormScreen
      footer={
        <SubmitBar
          label={codeRequest.isError ? 'Retry' : 'Send code'}
          mutation={codeRequest}
          onPress={submitForm}
        />
      }
    >
      <StepHeader icon="snow-outline" title="Sign in or join">
        {actionDescription ? `Sign in and we'll ${actionDescription}. ` : null}
        There's no password, just a 6-digit code.
      </StepHeader>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        hint="It stays private unless you choose to share it."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      {invitationCode && (
        <Banner
          variant="neutral"
          icon="gift-outline"
          title="A friend invited you"
          message={`We'll fill in their code, ${invitationCode}, when you create your account.`}
        />
      )}
    </FormScreen>
  );
}
