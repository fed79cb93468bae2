import { PHOTO_MAX_DIMENSION_PX } from '@fresh-sheet/domain/photos/photoLimits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PhotoPickResult } from '@/lib/services/deviceServices';

const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

/** Every photo is re-encoded, even a small one: that converts HEIC and drops the GPS tags. */
async function encodePhoto(result: ImagePicker.ImagePickerResult): Promise<PhotoPickResult> {
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const manipulation = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > PHOTO_MAX_DIMENSION_PX) {
    const longerSide = asset.width >= asset.height ? 'width' : 'height';
    manipulation.resize({ [longerSide]: PHOTO_MAX_DIMENSION_PX });
  }
  const image = await manipulation.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (!base64) throw new Error(`saveAsync returned no base64 data for uri "${asset.uri}"`);
  return { status: 'picked', jpegBase64: base64 };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source): Promise<PhotoPickResult> {
    if (source === 'library') {
      return encodePhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return encodePhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  async recoverPendingPhoto(): Promise<PhotoPickResult> {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? encodePhoto(result) : { status: 'cancelled' };
  },
};
