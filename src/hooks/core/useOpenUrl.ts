import { useServices } from '@/lib/providers/ServicesProvider';

/**
 * Returns a function that hands `url` to another app. When none can open it, the user sees
 * `fallbackText` (the number or address) instead.
 */
export function useOpenUrl(): (url: string, fallbackText?: string) => void {
  const { links, dialogs } = useServices();

  return (url, fallbackText = url) => {
    links.openUrl(url).catch(() => dialogs.showAlert("This phone can't open that", fallbackText));
  };
}
