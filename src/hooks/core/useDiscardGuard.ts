import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '@/lib/providers/ServicesProvider';

interface DiscardGuard {
  /** Lets the next navigation leave without asking. Call it after a successful save. */
  allowLeaving(): void;
}

/** Asks before the back button or gesture discards a form with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isLeavingAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return dialogs.confirm({
      title: 'Discard your changes?',
      message: "What you entered here won't be saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  return { allowLeaving };
}
