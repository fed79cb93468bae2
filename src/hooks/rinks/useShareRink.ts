import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useToast } from '@/hooks/core/useToast';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Returns a function that opens the share sheet with a link to a rink's landing page. */
export function useShareRink(): (rink: Pick<Rink, 'id' | 'name' | 'city' | 'region'>) => void {
  const { sharing, functionsBaseUrl } = useServices();
  const { showToast } = useToast();

  return (rink) => {
    const url = buildWebUrl(functionsBaseUrl, buildAppPath('rink', rink.id));
    sharing
      .shareText(`${rink.name} in ${formatTownName(rink)}, on Fresh Sheet: ${url}`)
      .catch(() => showToast("We couldn't open the share sheet. Try again.", 'error'));
  };
}
