import { getOpeningStatus, type Opening } from '@fresh-sheet/domain/openings/opening';
import { useNow } from '@/hooks/core/useNow';
import { useUnblockedContent } from '@/hooks/moderation/useUnblockedContent';

/** Returns `openings` without those that have started and those of blocked users. */
export function useListedOpenings(openings: Opening[] | undefined): Opening[] {
  const now = useNow();
  return useUnblockedContent(openings).filter(
    (opening) => getOpeningStatus(opening, now) === 'open',
  );
}
