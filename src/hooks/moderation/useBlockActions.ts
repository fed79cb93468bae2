import type { UserBlock } from '@fresh-sheet/domain/moderation/userBlock';
import { useQueryClient } from '@tanstack/react-query';
import { useRequireConnection } from '@/hooks/core/useRequireConnection';
import { useToast } from '@/hooks/core/useToast';
import { createBlock, createBlocksSource, deleteBlock, type NewUserBlock } from '@/lib/api/blocks';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Each action confirms first and shows its own outcome. Neither rejects. */
interface BlockActions {
  blockUser(block: NewUserBlock): Promise<void>;
  unblockUser(block: NewUserBlock): Promise<void>;
}

export function useBlockActions(): BlockActions {
  const { dialogs, firebase } = useServices();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();
  const { showToast, showRequestError } = useToast();

  async function isBlocked({ userId, blockedUserId }: NewUserBlock): Promise<boolean> {
    const { queryKey, fetch } = createBlocksSource(firebase, userId);
    const blocks = queryClient.getQueryData<UserBlock[]>(queryKey) ?? (await fetch());
    return blocks.some((block) => block.blockedUserId === blockedUserId);
  }

  async function confirmBlock(block: NewUserBlock): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Block ${block.blockedUserName}?`,
      message:
        "You won't see what they post, and you won't be able to contact each other. We won't tell them.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    requireConnection();
    // A guest may sign in to an account that has this block, and the rules allow no update.
    if (!(await isBlocked(block))) await createBlock(firebase, block);
    showToast(`${block.blockedUserName} is blocked. You can undo this in Settings.`);
  }

  async function confirmUnblock(block: NewUserBlock): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Unblock ${block.blockedUserName}?`,
      message: "You'll see what they post again, and they'll be able to contact you.",
      confirmLabel: 'Unblock',
    });
    if (!isConfirmed) return;
    requireConnection();
    await deleteBlock(firebase, block);
    showToast(`${block.blockedUserName} is unblocked.`);
  }

  return {
    blockUser: (block) => confirmBlock(block).catch(showRequestError),
    unblockUser: (block) => confirmUnblock(block).catch(showRequestError),
  };
}
