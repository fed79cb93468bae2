import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type {
  addRinkPhotoContract,
  moveRinkPhotoContract,
  removeRinkPhotoContract,
} from '@fresh-sheet/domain/managers/managerContracts';
import { MAX_PHOTOS_PER_RINK } from '@fresh-sheet/domain/managers/managerLimits';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { Transaction } from 'firebase-admin/firestore';
import { requireActiveRink } from '../core/authorization';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { encodePhoto } from '../photos/encodePhoto';
import { deletePhoto, storePhoto } from '../photos/photoStore';

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'rinkPhotos', maxCount: 100, windowMs: DAY_MS };

/** Replaces the rink's `photoUrls` with the result of `editPhotoUrls`, in one transaction. */
async function updatePhotoUrls(
  { db, clock }: ServerContext,
  rinkId: string,
  editPhotoUrls: (photoUrls: string[], transaction: Transaction) => string[],
): Promise<null> {
  await db.runTransaction(async (transaction) => {
    const rink = await requireActiveRink(db, rinkId, transaction);
    transaction.update(db.collection(COLLECTIONS.rinks).doc(rinkId), {
      photoUrls: editPhotoUrls(rink.photoUrls, transaction),
      updatedAt: clock.now(),
    });
  });
  return null;
}

export async function addRinkPhoto(
  context: ServerContext,
  manager: User,
  { rinkId, photoBase64 }: CallableRequest<typeof addRinkPhotoContract>,
): Promise<null> {
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, manager.id);
  const photo = await encodePhoto(photoBase64);

  return updatePhotoUrls(context, rinkId, (photoUrls, transaction) => {
    if (photoUrls.length >= MAX_PHOTOS_PER_RINK) {
      throw new RefusalError(
        'too_many_photos',
        `rinkId "${rinkId}" has ${photoUrls.length} photos`,
      );
    }
    return [...photoUrls, storePhoto(context.db, transaction, photo)];
  });
}

export function moveRinkPhoto(
  context: ServerContext,
  _manager: User,
  { rinkId, photoUrl, toIndex }: CallableRequest<typeof moveRinkPhotoContract>,
): Promise<null> {
  return updatePhotoUrls(context, rinkId, (photoUrls) => {
    if (!photoUrls.includes(photoUrl)) {
      const message = `photoUrl "${photoUrl}" not found in rinkId "${rinkId}"`;
      throw new RefusalError('content_not_found', message);
    }
    const otherUrls = photoUrls.filter((url) => url !== photoUrl);
    return [...otherUrls.slice(0, toIndex), photoUrl, ...otherUrls.slice(toIndex)];
  });
}

/** Ignores a photo that the rink does not list: it is already removed, or belongs to another. */
export function removeRinkPhoto(
  context: ServerContext,
  _manager: User,
  { rinkId, photoUrl }: CallableRequest<typeof removeRinkPhotoContract>,
): Promise<null> {
  return updatePhotoUrls(context, rinkId, (photoUrls, transaction) => {
    if (photoUrls.includes(photoUrl)) deletePhoto(context.db, transaction, photoUrl);
    return photoUrls.filter((url) => url !== photoUrl);
  });
}
