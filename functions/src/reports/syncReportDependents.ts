import type { ServerContext } from '../core/serverContext';
import type { DocumentChange } from '../core/triggers';
import { deleteSourceNotifications } from '../notifications/deleteNotificationData';
import { getChangedRinkId } from '../summaries/changedRinkId';
import { refreshReportSummary } from '../summaries/reportSummary';
import { syncReportPhoto } from './reportPhotos';

/** Updates the photo, the inboxes, the rink summary and the pin after any write to a report. */
export async function syncReportDependents(
  { db, clock }: ServerContext,
  change: DocumentChange,
): Promise<void> {
  const { before, after } = change;
  if (before.get('status') !== after.get('status')) await syncReportPhoto(db, before);
  if (!after.exists) await deleteSourceNotifications(db, { kind: 'report', id: before.id });

  const rinkId = getChangedRinkId(change);
  if (rinkId) await refreshReportSummary(db, rinkId, clock.now());
}
