import type { Author } from '@fresh-sheet/domain/accounts/author';
import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import type { MenuAction } from '@/components/ui/MenuButton';
import { useIsOwnContent } from '@/hooks/submissions/useIsOwnContent';
import { useBlockMenuAction } from './useBlockMenuAction';
import { useFlagMenuAction } from './useFlagMenuAction';

/** Returns "Flag" and "Block" for another user's content, and nothing for the user's own. */
export function useContentMenuActions(target: ContentTarget, author: Author): MenuAction[] {
  const isOwnContent = useIsOwnContent(author);
  const buildFlagAction = useFlagMenuAction();
  const blockAction = useBlockMenuAction(author);

  if (isOwnContent) return [];
  const flagAction = buildFlagAction(target);
  return blockAction ? [flagAction, blockAction] : [flagAction];
}
