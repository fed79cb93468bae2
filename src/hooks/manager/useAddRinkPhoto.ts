import { addRinkPhotoContract } from '@fresh-sheet/domain/managers/managerContracts';
import { getErrorMessage, getRefusal } from '@fresh-sheet/domain/refusals/refusal';
import { useCallable } from '@/hooks/core/useCallable';
import { useToast } from '@/hooks/core/useToast';
import { usePickPhoto } from '@/hooks/photos/usePickPhoto';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useServices } from '@/lib/providers/ServicesProvider';
import type { PhotoSource } from '@/lib/services/deviceServices';

interface RinkPhotoUpload {
  addPhoto(source: PhotoSource): Promise<void>;
  isUploading: boolean;
}

/** A camera photo exists nowhere else, so a failed upload offers to send the same bytes again. */
export function useAddRinkPhoto(rinkId: string): RinkPhotoUpload {
  const { dialogs } = useServices();
  const { showToast, showRequestError } = useToast();
  const pickPhoto = usePickPhoto();
  const { mutateAsync, isPending } = useCallable(addRinkPhotoContract);

  function confirmRetry(error: unknown): Promise<boolean> {
    return dialogs.confirm({
      title: "The upload didn't finish",
      message: getErrorMessage(error),
      confirmLabel: 'Retry',
      cancelLabel: 'Discard photo',
    });
  }

  async function uploadPhoto(photoBase64: string): Promise<void> {
    try {
      await mutateAsync({ rinkId, photoBase64 });
      playSuccessHaptic();
      showToast('Photo added');
    } catch (error) {
      if (getRefusal(error)) showRequestError(error);
      else if (await confirmRetry(error)) await uploadPhoto(photoBase64);
    }
  }

  async function addPhoto(source: PhotoSource): Promise<void> {
    const photoBase64 = await pickPhoto(source);
    if (photoBase64) await uploadPhoto(photoBase64);
  }

  return { addPhoto, isUploading: isPending };
}
