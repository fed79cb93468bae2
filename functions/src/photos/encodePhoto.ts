import { PHOTO_MAX_DIMENSION_PX } from '@fresh-sheet/domain/photos/photoLimits';
import type { PhotoSize } from '@fresh-sheet/domain/photos/photoUrl';
import { RefusalError } from '../core/refusalError';

export type EncodedPhoto = Record<PhotoSize, Buffer>;

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITIES = [80, 60, 40, 20];
const MAX_INPUT_PIXEL_COUNT = 50_000_000;

/** Both sizes share one document, which holds 1 MiB. */
const SIZE_LIMITS: Record<PhotoSize, { maxDimensionPx: number; maxBytes: number }> = {
  full: { maxDimensionPx: PHOTO_MAX_DIMENSION_PX, maxBytes: 850_000 },
  thumbnail: { maxDimensionPx: 640, maxBytes: 150_000 },
};

/** Uses the highest quality that fits. sharp writes no metadata, so GPS tags are dropped. */
async function encodeJpeg(input: Buffer, size: PhotoSize): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const { maxDimensionPx, maxBytes } = SIZE_LIMITS[size];

  for (const quality of JPEG_QUALITIES) {
    const output = await sharp(input, { limitInputPixels: MAX_INPUT_PIXEL_COUNT })
      .autoOrient()
      .resize(maxDimensionPx, maxDimensionPx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality })
      .toBuffer()
      .catch((error) => {
        throw new RefusalError('photo_unreadable', `jpegBase64 failed to decode: ${error}`);
      });
    if (output.length <= maxBytes) return output;
  }
  throw new RefusalError('photo_unreadable', `size "${size}" exceeds ${maxBytes} bytes`);
}

/** Re-encodes an upload in both sizes. It is slow, so call it outside a transaction. */
export async function encodePhoto(jpegBase64: string): Promise<EncodedPhoto> {
  const input = Buffer.from(jpegBase64, 'base64');
  // The phone converts every format to JPEG, so sharp's other decoders never see an upload.
  if (!input.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new RefusalError('photo_unreadable', 'jpegBase64 lacks the JPEG signature');
  }
  const full = await encodeJpeg(input, 'full');
  return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
}
