import { buildPhotoUrl, photoUrlSchema } from '@fresh-sheet/domain/photos/photoUrl';
import { onRequest } from 'firebase-functions/https';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { readVisiblePhoto } from './photoStore';

const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  'Cache-Control': 'public, max-age=3600',
  'X-Content-Type-Options': 'nosniff',
};

export function createPhotoFunctions({ db }: ServerContext): FunctionGroup {
  return {
    /** Serves `GET /photo/{photoId}?size=full|thumbnail`. */
    photo: onRequest(async (request, response) => {
      const photoUrl = buildPhotoUrl(request.path.split('/').at(-1) ?? '');
      const size = request.query.size === 'thumbnail' ? 'thumbnail' : 'full';
      const isValidUrl = photoUrlSchema.safeParse(photoUrl).success;
      const jpeg = isValidUrl ? await readVisiblePhoto(db, photoUrl, size) : null;

      if (jpeg) response.set(PHOTO_HEADERS).send(jpeg);
      else response.set('Cache-Control', 'no-store').sendStatus(404);
    }),
  };
}
