import { type Author, getAuthorLabel } from '@fresh-sheet/domain/accounts/author';
import type { MenuAction } from '@/components/ui/MenuButton';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useUid } from '@/hooks/auth/useUid';
import { useBlockActions } from './useBlockActions';
import { useBlockedUserIds } from './useBlockedUserIds';

/** Returns "Block" or "Unblock" for `author`, or null for the user and for a former member. */
export function useBlockMenuAction(author: Author): MenuAction | null {
  const uid = useUid();
  const requireSignIn = useRequireSignIn();
  const blockedUserIds = useBlockedUserIds();
  const { blockUser, unblockUser } = useBlockActions();

  if (author.userId === null || author.userId === uid) return null;

  const blockedUser = { blockedUserId: author.userId, blockedUserName: getAuthorLabel(author) };

  if (uid && blockedUserIds.has(author.userId)) {
    return {
      label: `Unblock ${blockedUser.blockedUserName}`,
      icon: 'lock-open-outline',
      onPress: () => unblockUser({ userId: uid, ...blockedUser }),
    };
  }

  function blockAuthor(userId: string): void {
    // A guest may turn out to be the author.
    if (userId !== author.userId) blockUser({ userId, ...blockedUser });
  }

  return {
    label: `Block ${blockedUser.blockedUserName}`,
    icon: 'ban-outline',
    isDestructive: true,
    onPress: () =>
      requireSignIn({ description: `block ${blockedUser.blockedUserName}`, run: blockAuthor }),
  };
}
