import { REWARDS } from '@fresh-sheet/domain/rewards/points';
import type { SubmissionKind } from '@fresh-sheet/domain/submissions/submission';
import type { MenuAction } from '@/components/ui/MenuButton';
import { useToast } from '@/hooks/core/useToast';
import { useServices } from '@/lib/providers/ServicesProvider';

interface RemovalHandlers {
  deleteFromServer(): Promise<unknown>;
  discardFromQueue(): Promise<void>;
}

interface RemovalActions {
  /** For content that is posted. */
  deleteAction: MenuAction;
  /** For content that exists only in the queue. */
  discardAction: MenuAction;
}

/** Returns the menu actions with which an author removes a report or review. Both confirm first. */
export function useRemovalActions(
  kind: SubmissionKind,
  { deleteFromServer, discardFromQueue }: RemovalHandlers,
): RemovalActions {
  const { dialogs } = useServices();
  const { showToast, showRequestError } = useToast();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete this ${kind}?`,
      message: `It will be removed for everyone, along with the ${REWARDS[kind].points} points it earned.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFromServer();
    // The queue's sent copy would otherwise take the deleted item's place in the list.
    await discardFromQueue();
    showToast(`Your ${kind} is deleted.`);
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Discard this ${kind}?`,
      message: "What you entered will be removed from this phone and won't be posted.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardFromQueue();
  }

  return {
    deleteAction: {
      label: `Delete ${kind}`,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => confirmDeletion().catch(showRequestError),
    },
    discardAction: {
      label: `Discard ${kind}`,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () =>
        confirmDiscard().catch(() => showToast("That couldn't be discarded. Try again.", 'error')),
    },
  };
}
