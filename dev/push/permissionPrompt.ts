import type { DialogService, PermissionState } from '@/lib/services/deviceServices';

/** Stands in for the system's permission prompt. `purpose` completes "Allow Fresh Sheet to". */
export async function showPermissionPrompt(
  dialogs: DialogService,
  purpose: string,
): Promise<PermissionState> {
  const isAllowed = await dialogs.confirm({
    title: `Allow “Fresh Sheet” to ${purpose}?`,
    message: 'You can change this later.',
    confirmLabel: 'Allow',
    cancelLabel: 'Don’t allow',
  });
  return isAllowed ? 'granted' : 'denied';
}
