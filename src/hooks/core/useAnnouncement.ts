import { useEffect } from 'react';
import { announceMessage } from '@/lib/device/announceMessage';
import { useIsScreenVisible } from './useIsScreenVisible';

/**
 * Has the screen reader speak `message` when it appears or changes on the visible screen. Use it in
 * place of `aria-live`, which iOS ignores.
 */
export function useAnnouncement(message: string | null): void {
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    if (message && isScreenVisible) announceMessage(message);
  }, [message, isScreenVisible]);
}
