import { useMutation, useQuery } from '@tanstack/react-query';
import { useToast } from '@/hooks/core/useToast';
import { useServices } from '@/lib/providers/ServicesProvider';
import type { PermissionState } from '@/lib/services/deviceServices';

interface PushPermission {
  /** Undefined until the system has answered. */
  permission: PermissionState | undefined;
  /** Shows the system prompt. */
  requestPermission(): void;
}

export function usePushPermission(): PushPermission {
  const { push } = useServices();
  const { showToast } = useToast();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.permissionState(),
    // The user can change it in the system's settings while the app is in the background.
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => push.register(),
    onError: () =>
      showToast("We couldn't set up push yet. Updates still reach your inbox.", 'error'),
    onSettled: () => refetch(),
  });

  return { permission, requestPermission };
}
