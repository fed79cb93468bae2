import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { StepHeader } from '@/components/ui/StepHeader';
import { CodeEntry, type CodeEntryProps } from './CodeEntry';

interface CodeStepProps extends CodeEntryProps {
  email: string;
  /** Completes "Enter the code and we'll …". */
  actionDescription?: string;
}

export function CodeStep({ email, actionDescription, ...entryProps }: CodeStepProps): ReactElement {
  return (
    <FormScreen>
      <StepHeader icon="mail-unread-outline" title="Check your e-mail">
        Enter the code we sent to <AppText variant="bodyStrong">{email}</AppText>
        {actionDescription ? ` and we'll ${actionDescription}.` : '.'}
      </StepHeader>
      <CodeEntry {...entryProps} />
    </FormScreen>
  );
}
