import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Firestore } from 'firebase-admin/firestore';
import { deletePhoto, setPhotoHidden } from '../photos/photoStore';

/** Hides, restores or deletes the photo at `photoUrl` to match the current state of its report. */
export async function syncReportPhoto(
  db: Firestore,
  reportId: string,
  photoUrl: string,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const report = await transaction.get(db.collection(COLLECTIONS.reports).doc(reportId));
    if (report.exists) setPhotoHidden(db, transaction, photoUrl, report.get('status') === 'hidden');
    else deletePhoto(db, transaction, photoUrl);
  });
}
