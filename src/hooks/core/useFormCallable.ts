import type { CallableContract } from '@fresh-sheet/domain/callableContract';
import { type CallableMutation, useCallable } from './useCallable';
import { useCloseForm } from './useCloseForm';

interface FormCallableOptions {
  hasUnsavedChanges: boolean;
  successMessage: string;
}

/** Returns the mutation that saves a form screen. It guards the draft, and closes on success. */
export function useFormCallable<Contract extends CallableContract>(
  contract: Contract,
  { hasUnsavedChanges, successMessage }: FormCallableOptions,
): CallableMutation<Contract> {
  const closeForm = useCloseForm(hasUnsavedChanges);
  return useCallable(contract, { onSuccess: () => closeForm(successMessage) });
}
