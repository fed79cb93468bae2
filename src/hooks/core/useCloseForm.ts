import { type NavigationAction, StackActions, useNavigation } from '@react-navigation/native';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useDiscardGuard } from './useDiscardGuard';
import { useToast } from './useToast';

/** Guards the draft of a form screen, and returns the function that closes it after a save. */
export function useCloseForm(
  hasUnsavedChanges: boolean,
): (successMessage: string | null, closeAction?: NavigationAction) => void {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { allowLeaving } = useDiscardGuard(hasUnsavedChanges);

  return (successMessage, closeAction = StackActions.pop()) => {
    playSuccessHaptic();
    if (successMessage) showToast(successMessage);
    allowLeaving();
    // Without `target`, the action applies to the top screen, which a link may have opened since.
    navigation.dispatch({ ...closeAction, target: navigation.getState()?.key });
  };
}
