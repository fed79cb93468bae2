import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, type ButtonAppearance } from './Button';
import { useShowToast } from './ToastProvider';

interface ActionButtonProps<Result> extends ButtonAppearance {
  onRun: () => Promise<Result>;
  successMessage: string | ((result: Result) => string);
}

/** Runs a request at once and shows its outcome in a toast. */
export function ActionButton<Result>({
  onRun,
  successMessage,
  ...appearance
}: ActionButtonProps<Result>): ReactElement {
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: onRun,
    onSuccess: (result) =>
      showToast({
        message: typeof successMessage === 'string' ? successMessage : successMessage(result),
      }),
    onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
  });

  return <Button {...appearance} isLoading={isPending} onClick={() => mutate()} />;
}
