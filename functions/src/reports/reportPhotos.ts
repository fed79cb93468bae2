import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { photoUrlSchema } from '@fresh-sheet/domain/photos/photoUrl';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { iteratePages } from '../core/documents';
import type { DocumentChange } from '../core/triggers';
import { deletePhoto, setPhotoHidden } from '../photos/photoStore';

/** Hides, restores or deletes the photo in `snapshot` to match its report's and rink's state. */
export async function syncReportPhoto(db: Firestore, snapshot: DocumentSnapshot): Promise<void> {
  const photoUrl = photoUrlSchema.safeParse(snapshot.get('photoUrl')).data;
  if (!photoUrl) return;

  await db.runTransaction(async (transaction) => {
    const report = await transaction.get(snapshot.ref);
    if (!report.exists) {
      deletePhoto(db, transaction, photoUrl);
      return;
    }
    const rink = await transaction.get(db.collection(COLLECTIONS.rinks).doc(report.get('rinkId')));
    const isHidden = report.get('status') === 'hidden' || rink.get('status') === 'hidden';
    setPhotoHidden(db, transaction, photoUrl, isHidden);
  });
}

/** Stops or resumes serving the photos of a rink's reports when the rink is hidden or restored. */
export async function syncRinkReportPhotos(
  db: Firestore,
  { before, after }: DocumentChange,
): Promise<void> {
  if (before.get('status') === after.get('status')) return;

  const reports = db.collection(COLLECTIONS.reports).where('rinkId', '==', after.id);
  for await (const page of iteratePages(reports)) {
    await Promise.all(page.map((report) => syncReportPhoto(db, report)));
  }
}
