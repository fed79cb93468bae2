import { useMutation } from '@tanstack/react-query';
import { useUid } from '@/hooks/auth/useUid';
import { useToast } from '@/hooks/core/useToast';
import { markAllEntriesRead } from '@/lib/api/notifications';
import { playTapHaptic } from '@/lib/device/haptics';
import { useServices } from '@/lib/providers/ServicesProvider';

export function useMarkAllRead(): () => void {
  const { firebase } = useServices();
  const uid = useUid();
  const { showRequestError } = useToast();

  async function markAllRead(): Promise<void> {
    playTapHaptic();
    if (uid) await markAllEntriesRead(firebase, uid);
  }

  return useMutation({ mutationFn: markAllRead, onError: (error) => showRequestError(error) })
    .mutate;
}
