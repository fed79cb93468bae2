import { useServices } from '@/lib/providers/ServicesProvider';

/** Returns a function that explains a denied permission and offers to open the phone's Settings. */
export function useOfferSettings(): (title: string, message: string) => Promise<void> {
  const { dialogs, links } = useServices();

  return async (title, message) => {
    const options = { title, message, confirmLabel: 'Open Settings', cancelLabel: 'Not now' };
    if (await dialogs.confirm(options)) await links.openSettings();
  };
}
