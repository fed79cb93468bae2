import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import { useSetAtom } from 'jotai';
import { useMemo } from 'react';
import { type Toast, toastAtom } from '@/lib/stores/toast';

interface ToastActions {
  showToast(message: string, variant?: Toast['variant']): void;
  /** Shows why a request failed, in the user's words. */
  showRequestError(error: unknown): void;
}

export function useToast(): ToastActions {
  const setToast = useSetAtom(toastAtom);

  return useMemo<ToastActions>(
    () => ({
      showToast: (message, variant = 'success') => setToast({ message, variant }),
      showRequestError: (error) => setToast({ message: getErrorMessage(error), variant: 'error' }),
    }),
    [setToast],
  );
}
