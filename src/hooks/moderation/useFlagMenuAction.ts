import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import { useSetAtom } from 'jotai';
import type { MenuAction } from '@/components/ui/MenuButton';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { flagSheetAtom } from '@/lib/stores/moderation';

/** Returns a function that builds the "Flag" action for `target`. The action opens `FlagSheet`. */
export function useFlagMenuAction(): (target: ContentTarget) => MenuAction {
  const requireSignIn = useRequireSignIn();
  const setFlagSheet = useSetAtom(flagSheetAtom);

  return (target) => ({
    label: `Flag ${target.kind}`,
    icon: 'flag-outline',
    onPress: () =>
      requireSignIn({
        description: `flag this ${target.kind}`,
        run: () => setFlagSheet({ target, isOpen: true }),
      }),
  });
}
