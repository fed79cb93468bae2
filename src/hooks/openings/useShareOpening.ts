import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import { formatShareText } from '@fresh-sheet/domain/openings/openingFormat';
import { useShareText } from '@/hooks/core/useShareText';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Returns a function that opens the share sheet with the opening as text for a team chat. */
export function useShareOpening(opening: Opening): () => void {
  const { functionsBaseUrl } = useServices();
  const shareText = useShareText();
  const url = buildWebUrl(functionsBaseUrl, buildAppPath('opening', opening.id));

  return () => shareText(formatShareText(opening, url));
}
