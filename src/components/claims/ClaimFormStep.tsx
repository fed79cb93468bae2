import {
  type ClaimForm,
  claimFormSchema,
  ROLE_STATEMENT_MAX_LENGTH,
} from '@fresh-sheet/domain/claims/claimContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { getWebsiteHost } from '@fresh-sheet/domain/rinks/website';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { StepHeader } from '@/components/ui/StepHeader';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { useClaimMutations } from '@/hooks/claims/useClaimMutations';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';

const EMPTY_FORM: ClaimForm = { roleStatement: '', businessEmail: '' };

interface ClaimFormStepProps {
  rink: Pick<Rink, 'id'> & Partial<Pick<Rink, 'hasManager' | 'website'>>;
  initialValues?: ClaimForm;
  onCodeSent: () => void;
}

export function ClaimFormStep({
  rink,
  initialValues: { roleStatement, businessEmail } = EMPTY_FORM,
  onCodeSent,
}: ClaimFormStepProps): ReactElement {
  const { start } = useClaimMutations();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(claimFormSchema),
    defaultValues: { roleStatement, businessEmail },
  });
  useDiscardGuard(formState.isDirty);
  const sendCode = handleSubmit((values) => {
    // The keyboard's Send key stays active, and a second code would invalidate the first.
    if (!start.isPending) start.mutate({ ...values, rinkId: rink.id }, { onSuccess: onCodeSent });
  });
  const domainName = rink.website ? getWebsiteHost(rink.website) : "the rink's own domain";

  return (
    <FormScreen footer={<SubmitBar label="Send code" mutation={start} onPress={sendCode} />}>
      <StepHeader icon="shield-checkmark-outline" title="Do you run this rink?">
        Post its hours and schedule, answer reviews and see how often it's viewed. It's free.
      </StepHeader>
      {rink.hasManager && (
        <Banner
          icon="people-outline"
          title="This rink already has a manager"
          message="If a moderator approves your claim, it moves from them to you."
        />
      )}
      <FormTextField
        control={control}
        name="roleStatement"
        label="Your role"
        placeholder="e.g. I'm the facility manager and I look after ice bookings."
        multiline
        characterLimit={ROLE_STATEMENT_MAX_LENGTH}
      />
      <FormTextField
        control={control}
        name="businessEmail"
        label="Business e-mail"
        placeholder="name@example.com"
        hint={`An address at ${domainName} is easiest to approve. Only moderators see it.`}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={sendCode}
      />
    </FormScreen>
  );
}
