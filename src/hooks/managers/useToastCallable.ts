import type { CallableContract } from '@fresh-sheet/domain/callableContract';
import { type CallableMutation, useCallable } from '@/hooks/core/useCallable';
import { useToast } from '@/hooks/core/useToast';

/** Returns a mutation that reports its outcome in a toast, for an action that has no form. */
export function useToastCallable<Contract extends CallableContract>(
  contract: Contract,
  successMessage: string,
): CallableMutation<Contract> {
  const { showToast, showRequestError } = useToast();
  return useCallable(contract, {
    onSuccess: () => showToast(successMessage),
    onError: showRequestError,
  });
}
