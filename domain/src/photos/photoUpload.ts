import { z } from 'zod';
import { MINUTE_MS } from '../time/durations';
import { PHOTO_MAX_BYTES } from './photoLimits';

const PHOTO_MAX_BASE64_LENGTH = Math.ceil(PHOTO_MAX_BYTES / 3) * 4;

/** Long enough to upload a resized photo over a weak connection. */
export const PHOTO_UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** A photo in a callable's request. Decoding it on the server validates the content. */
export const photoBase64Schema = z
  .string()
  .min(1)
  .refine((base64) => base64.length <= PHOTO_MAX_BASE64_LENGTH, 'Choose a photo under 5 MB.');
