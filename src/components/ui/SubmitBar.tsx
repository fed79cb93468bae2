import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import type { ReactElement } from 'react';
import { ActionBar } from './ActionBar';
import { Button } from './Button';

interface SubmitBarProps {
  label: string;
  mutation: { error: unknown; isPending: boolean };
  onPress: () => void;
  /** Shown in place of the request's error. */
  validationMessage?: string;
  variant?: 'primary' | 'danger';
  isDisabled?: boolean;
}

/** The action bar of a form that one request saves. */
export function SubmitBar({
  mutation,
  validationMessage,
  ...buttonProps
}: SubmitBarProps): ReactElement {
  const requestMessage = mutation.error ? getErrorMessage(mutation.error) : null;

  return (
    <ActionBar errorMessage={validationMessage ?? requestMessage}>
      <Button {...buttonProps} isLoading={mutation.isPending} />
    </ActionBar>
  );
}
