// The only module that knows where photo bytes are kept. Its callers hold photo URLs.
import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildPhotoUrl, getPhotoId, type PhotoSize } from '@fresh-sheet/domain/photos/photoUrl';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { EncodedPhoto } from './encodePhoto';

function getPhotoReference(db: Firestore, photoUrl: string): DocumentReference {
  return db.collection(COLLECTIONS.photos).doc(getPhotoId(photoUrl));
}

/** Stores `photo` when `transaction` commits, and returns its URL. */
export function storePhoto(
  db: Firestore,
  transaction: Transaction,
  photo: EncodedPhoto,
  id: string = randomUUID(),
): string {
  const photoUrl = buildPhotoUrl(id);
  transaction.create(getPhotoReference(db, photoUrl), { id, ...photo, isHidden: false });
  return photoUrl;
}

/** Returns true for a hidden photo too. */
export async function isPhotoStored(
  db: Firestore,
  transaction: Transaction,
  photoUrl: string,
): Promise<boolean> {
  const [photo] = await transaction.getAll(getPhotoReference(db, photoUrl), { fieldMask: [] });
  return photo?.exists ?? false;
}

export function deletePhoto(db: Firestore, transaction: Transaction, photoUrl: string): void {
  transaction.delete(getPhotoReference(db, photoUrl));
}

/** Stops or resumes serving a photo. Its bytes are kept, so that a moderator can restore it. */
export function setPhotoHidden(
  db: Firestore,
  transaction: Transaction,
  photoUrl: string,
  isHidden: boolean,
): void {
  transaction.set(getPhotoReference(db, photoUrl), { isHidden }, { merge: true });
}

/** Returns the JPEG bytes of one size, or null when the photo is hidden or deleted. */
export async function readVisiblePhoto(
  db: Firestore,
  photoUrl: string,
  size: PhotoSize,
): Promise<Buffer | null> {
  const [photo] = await db.getAll(getPhotoReference(db, photoUrl), {
    fieldMask: ['isHidden', size],
  });
  if (!photo || photo.get('isHidden')) return null;
  return photo.get(size) ?? null;
}

/** Returns the thumbnail even when the photo is hidden, or null when it is deleted. */
export async function readThumbnail(db: Firestore, photoUrl: string): Promise<Buffer | null> {
  const [photo] = await db.getAll(getPhotoReference(db, photoUrl), { fieldMask: ['thumbnail'] });
  return photo?.get('thumbnail') ?? null;
}
