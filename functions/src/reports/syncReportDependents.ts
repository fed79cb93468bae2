import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { photoUrlSchema } from '@fresh-sheet/domain/photos/photoUrl';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/serverContext';
import type { DocumentChange } from '../core/triggers';
import { deletePhoto, setPhotoHidden } from '../photos/photoStore';
import { getChangedRinkId } from '../summaries/changedRinkId';
import { refreshReportSummary } from '../summaries/reportSummary';

/** Hides, restores or deletes the photo at `photoUrl` to match the current state of its report. */
async function syncReportPhoto(db: Firestore, reportId: string, photoUrl: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const report = await transaction.get(db.collection(COLLECTIONS.reports).doc(reportId));
    if (report.exists) setPhotoHidden(db, transaction, photoUrl, report.get('status') === 'hidden');
    else deletePhoto(db, transaction, photoUrl);
  });
}

/** Updates the photo, the rink summary and the pin after any write to a report. */
export async function syncReportDependents(
  { db, clock }: ServerContext,
  change: DocumentChange,
): Promise<void> {
  const { before, after } = change;
  const photoUrl = photoUrlSchema.safeParse(before.get('photoUrl')).data;
  if (photoUrl && before.get('status') !== after.get('status')) {
    await syncReportPhoto(db, before.id, photoUrl);
  }

  const rinkId = getChangedRinkId(change);
  if (rinkId) await refreshReportSummary(db, rinkId, clock.now());
}
