import { z } from 'zod';

const PHOTO_URL_PREFIX = 'photo/';

export type PhotoSize = 'full' | 'thumbnail';

/** A URL relative to the functions' base URL, so that stored documents name no host. */
export const photoUrlSchema = z.string().regex(/^photo\/[A-Za-z0-9][\w-]{0,199}$/);

export function buildPhotoUrl(photoId: string): string {
  return `${PHOTO_URL_PREFIX}${photoId}`;
}

export function getPhotoId(photoUrl: string): string {
  return photoUrl.slice(PHOTO_URL_PREFIX.length);
}

export function resolvePhotoUrl(
  functionsBaseUrl: string,
  photoUrl: string,
  size: PhotoSize,
): string {
  return `${functionsBaseUrl}/${photoUrl}?size=${size}`;
}
