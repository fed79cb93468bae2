import { useServices } from '@/lib/providers/ServicesProvider';
import { useToast } from './useToast';

/** Returns a function that opens the share sheet with `message`, and says so if that fails. */
export function useShareText(): (message: string) => void {
  const { sharing } = useServices();
  const { showToast } = useToast();

  return (message) => {
    sharing
      .shareText(message)
      .catch(() => showToast("We couldn't open the share sheet. Try again.", 'error'));
  };
}
