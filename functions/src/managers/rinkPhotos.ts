import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type {
  addRinkPhotoContract,
  moveRinkPhotoContract,
  removeRinkPhotoContract,
} from '@fresh-sheet/domain/managers/managerContracts';
import { MAX_PHOTOS_PER_RINK } from '@fresh-sheet/domain/managers/managerLimits';
import { buildPhotoUrl } from '@fresh-sheet/domain/photos/photoUrl';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { Transaction } from 'firebase-admin/firestore';
import { requireActiveRink } from '../core/authorization';
import { createKeyedHash } from '../core/keyedHash';
import type { RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { consumeUserRateLimit } from '../core/userTransaction';
import { encodePhoto } from '../photos/encodePhoto';
import { deletePhoto, isPhotoStored, storePhoto } from '../photos/photoStore';

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'rinkPhotos', maxCount: 100, windowMs: DAY_MS };

/** Replaces the rink's `photoUrls` with the result of `editPhotoUrls`, in one transaction. */
async function updatePhotoUrls(
  { db, clock }: ServerContext,
  rinkId: string,
  editPhotoUrls: (photoUrls: string[], transaction: Transaction) => string[] | Promise<string[]>,
): Promise<null> {
  await db.runTransaction(async (transaction) => {
    const rink = await requireActiveRink(db, rinkId, transaction);
    transaction.update(db.collection(COLLECTIONS.rinks).doc(rinkId), {
      photoUrls: await editPhotoUrls(rink.photoUrls, transaction),
      updatedAt: clock.now(),
    });
  });
  return null;
}

/** The id comes from the upload, so a resend, or the same photo chosen again, adds nothing. */
export async function addRinkPhoto(
  context: ServerContext,
  manager: User,
  { rinkId, photoBase64 }: CallableRequest<typeof addRinkPhotoContract>,
): Promise<null> {
  const { db } = context;
  const photoId = createKeyedHash(context, 'rinkPhoto', rinkId, photoBase64);
  const photoUrl = buildPhotoUrl(photoId);
  const rink = await requireActiveRink(db, rinkId);
  if (rink.photoUrls.includes(photoUrl)) return null;

  await consumeUserRateLimit(context, UPLOAD_RATE_LIMIT, manager.id);
  const photo = await encodePhoto(photoBase64);

  return updatePhotoUrls(context, rinkId, async (photoUrls, transaction) => {
    // An attempt that timed out on the phone may have committed during the encoding.
    if (photoUrls.includes(photoUrl)) return photoUrls;
    if (await isPhotoStored(db, transaction, photoUrl)) {
      throw new RefusalError('photo_hidden', `photoUrl "${photoUrl}" is hidden`);
    }
    if (photoUrls.length >= MAX_PHOTOS_PER_RINK) {
      throw new RefusalError(
        'too_many_photos',
        `rinkId "${rinkId}" has ${photoUrls.length} photos`,
      );
    }
    return [...photoUrls, storePhoto(db, transaction, photo, photoId)];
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
