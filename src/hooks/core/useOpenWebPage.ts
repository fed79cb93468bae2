import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useOpenUrl } from './useOpenUrl';

/** Returns a function that opens one of the public pages in the browser. */
export function useOpenWebPage(): (path: 'terms' | 'privacy' | 'support') => void {
  const { functionsBaseUrl } = useServices();
  const openUrl = useOpenUrl();

  return (path) => openUrl(buildWebUrl(functionsBaseUrl, path));
}
