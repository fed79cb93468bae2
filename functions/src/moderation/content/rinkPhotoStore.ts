import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { MAX_PHOTOS_PER_RINK } from '@fresh-sheet/domain/managers/managerLimits';
import { buildPhotoSnapshot } from '@fresh-sheet/domain/moderation/buildSnapshots';
import { buildPhotoUrl } from '@fresh-sheet/domain/photos/photoUrl';
import { rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { FieldValue } from 'firebase-admin/firestore';
import { readDocument, readDocuments } from '../../core/documents';
import { RefusalError } from '../../core/refusalError';
import { setPhotoHidden } from '../../photos/photoStore';
import type { ContentStore } from './contentStore';

/** A hidden photo leaves its rink's `photoUrls` and stops being served. It returns as the last. */
export const rinkPhotoStore: ContentStore = {
  readVisible: async (db, transaction, photoId) => {
    const photoUrl = buildPhotoUrl(photoId);
    const rinks = db.collection(COLLECTIONS.rinks);
    const ownerQuery = rinks.where('photoUrls', 'array-contains', photoUrl).limit(1);
    const [rink] = await readDocuments(ownerQuery, rinkSchema, transaction);
    if (!rink) return null;
    return {
      snapshot: buildPhotoSnapshot(rink, photoUrl),
      hide: () => {
        transaction.update(rinks.doc(rink.id), { photoUrls: FieldValue.arrayRemove(photoUrl) });
        setPhotoHidden(db, transaction, photoUrl, true);
      },
    };
  },
  prepareRestore: async (db, transaction, snapshot) => {
    if (!snapshot.rink) return null;
    const photoUrl = buildPhotoUrl(snapshot.id);
    const reference = db.collection(COLLECTIONS.rinks).doc(snapshot.rink.id);
    const rink = await readDocument(reference, rinkSchema, transaction);
    if (!rink) return null;
    if (rink.photoUrls.length >= MAX_PHOTOS_PER_RINK) {
      const message = `rinkId "${rink.id}" has ${rink.photoUrls.length} photos`;
      throw new RefusalError('photo_restore_limit', message);
    }
    return () => {
      transaction.update(reference, { photoUrls: FieldValue.arrayUnion(photoUrl) });
      setPhotoHidden(db, transaction, photoUrl, rink.status === 'hidden');
    };
  },
};
