import type { ServerContext } from '../core/serverContext';
import type { DocumentChange } from '../core/triggers';
import { getChangedRinkId } from '../summaries/changedRinkId';
import { refreshReportSummary } from '../summaries/reportSummary';
import { syncReportPhoto } from './reportPhotos';

/** Updates the photo, the rink summary and the pin after any write to a report. */
export async function syncReportDependents(
  { db, clock }: ServerContext,
  change: DocumentChange,
): Promise<void> {
  const { before, after } = change;
  if (before.get('status') !== after.get('status')) await syncReportPhoto(db, before);

  const rinkId = getChangedRinkId(change);
  if (rinkId) await refreshReportSummary(db, rinkId, clock.now());
}
