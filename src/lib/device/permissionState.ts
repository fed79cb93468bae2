import type { PermissionState } from '@/lib/services/deviceServices';

/** Uses `canAskAgain`, because Android reports "denied" even while it would still prompt. */
export function resolvePermissionState(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
