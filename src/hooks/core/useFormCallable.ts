import type { CallableContract } from '@fresh-sheet/domain/callableContract';
import { useNavigation } from '@react-navigation/native';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { type CallableMutation, useCallable } from './useCallable';
import { useDiscardGuard } from './useDiscardGuard';
import { useToast } from './useToast';

interface FormCallableOptions {
  hasUnsavedChanges: boolean;
  successMessage: string;
}

/** Returns the mutation that saves a form screen. It guards the draft, and closes on success. */
export function useFormCallable<Contract extends CallableContract>(
  contract: Contract,
  { hasUnsavedChanges, successMessage }: FormCallableOptions,
): CallableMutation<Contract> {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { allowLeaving } = useDiscardGuard(hasUnsavedChanges);

  return useCallable(contract, {
    onSuccess: () => {
      playSuccessHaptic();
      showToast(successMessage);
      allowLeaving();
      // The user may have left the form while the request was in flight.
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
