import type { CallableContract, CallableInput } from '@fresh-sheet/domain/callableContract';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useServices } from '@/lib/providers/ServicesProvider';
import type { ConfirmOptions } from '@/lib/services/deviceServices';
import { useCallable } from './useCallable';
import { useToast } from './useToast';

interface CallableAction<Request> {
  /** With `confirmation`, sends `request` only if the user agrees. */
  sendRequest(
    request: Request,
    successMessage: string,
    confirmation?: ConfirmOptions,
  ): Promise<void>;
  pendingRequest: Request | null;
}

/** Calls a function from a button rather than a form, and shows its result in a toast. */
export function useCallableAction<Contract extends CallableContract>(
  contract: Contract,
): CallableAction<CallableInput<Contract>> {
  const { dialogs } = useServices();
  const { showToast, showRequestError } = useToast();
  const { mutateAsync, isPending, variables } = useCallable(contract);

  return {
    pendingRequest: isPending ? variables : null,
    async sendRequest(request, successMessage, confirmation): Promise<void> {
      if (confirmation && !(await dialogs.confirm(confirmation))) return;
      try {
        // Unlike a callback of `mutate`, this also continues when the change unmounts the button.
        await mutateAsync(request);
        playSuccessHaptic();
        showToast(successMessage);
      } catch (error) {
        showRequestError(error);
      }
    },
  };
}
