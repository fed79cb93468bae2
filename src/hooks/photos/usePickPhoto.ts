import { photoBase64Schema } from '@fresh-sheet/domain/photos/photoUpload';
import { useOfferSettings } from '@/hooks/core/useOfferSettings';
import { useToast } from '@/hooks/core/useToast';
import { useServices } from '@/lib/providers/ServicesProvider';
import type { PhotoSource } from '@/lib/services/deviceServices';

/**
 * Returns a function that resolves to a photo as base64 JPEG. It resolves to null when the user
 * cancels, and after telling the user about a denied permission or an unusable photo.
 */
export function usePickPhoto(): (source: PhotoSource) => Promise<string | null> {
  const { photoPicker } = useServices();
  const offerSettings = useOfferSettings();
  const { showToast } = useToast();

  return async (source) => {
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') return photoBase64Schema.parse(result.jpegBase64);
      if (result.status === 'denied') {
        await offerSettings(
          'Camera access is off',
          'Allow it in Settings, or choose a photo from your library instead.',
        );
      }
    } catch {
      showToast("That photo couldn't be used. Try another one, under 5 MB.", 'error');
    }
    return null;
  };
}
