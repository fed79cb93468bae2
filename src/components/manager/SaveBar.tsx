import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';

interface SaveBarProps {
  label: string;
  mutation: { error: unknown; isPending: boolean };
  onPress: () => void;
  /** Shown in place of the request's error. */
  validationMessage?: string;
  variant?: 'primary' | 'danger';
  isDisabled?: boolean;
}

/** The action bar of a form that one request saves. */
export function SaveBar({
  mutation,
  validationMessage,
  ...buttonProps
}: SaveBarProps): ReactElement {
  const requestMessage = mutation.error ? getErrorMessage(mutation.error) : null;

  return (
    <ActionBar errorMessage={validationMessage ?? requestMessage}>
      <Button {...buttonProps} isLoading={mutation.isPending} />
    </ActionBar>
  );
}
