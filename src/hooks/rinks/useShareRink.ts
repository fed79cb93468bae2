import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useShareText } from '@/hooks/core/useShareText';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Returns a function that opens the share sheet with a link to a rink's landing page. */
export function useShareRink(): (rink: Pick<Rink, 'id' | 'name' | 'city' | 'region'>) => void {
  const { functionsBaseUrl } = useServices();
  const shareText = useShareText();

  return (rink) => {
    const url = buildWebUrl(functionsBaseUrl, buildAppPath('rink', rink.id));
    shareText(`${rink.name} in ${formatTownName(rink)}, on Fresh Sheet: ${url}`);
  };
}
