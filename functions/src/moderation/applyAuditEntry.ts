import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type AuditEntry, auditEntrySchema } from '@fresh-sheet/domain/moderation/auditEntry';
import type { ServerContext } from '../core/serverContext';
import { syncDirectoryRink } from '../directory/syncDirectoryRink';
import { deleteSourceNotifications } from '../notifications/deleteNotificationData';
import { sendNotifications } from '../notifications/sendNotifications';
import { refreshReviewSummary } from '../summaries/reviewSummary';
import { buildDecisionNotification } from './decisionNotification';

async function notifyDecision(context: ServerContext, entry: AuditEntry): Promise<void> {
  const notification = buildDecisionNotification(entry);
  if (!notification || !entry.userId) return;
  await sendNotifications(context, [entry.userId], {
    ...notification,
    kind: 'request_decision',
    key: entry.id,
    actorId: null,
  });
}

/** The directory's star averages otherwise wait for the daily rebuild. */
async function refreshAverageRating(
  { db, clock }: ServerContext,
  { action, target, rink }: AuditEntry,
): Promise<void> {
  if (target?.kind !== 'review' || action === 'flags_closed' || !rink) return;
  // Triggers are unordered, so the review's own may not have updated the summary yet.
  await refreshReviewSummary(db, rink.id);
  await syncDirectoryRink(db, rink.id, clock.now());
}

/** Does the work that follows a moderator's committed action. Safe to run again. */
export async function applyAuditEntry(context: ServerContext, entryId: string): Promise<void> {
  const snapshot = await context.db.collection(COLLECTIONS.auditLog).doc(entryId).get();
  const { data: entry } = auditEntrySchema.safeParse(snapshot.data());
  if (!entry) return;

  await notifyDecision(context, entry);
  if (entry.action === 'content_hidden' && entry.target) {
    await deleteSourceNotifications(context.db, entry.target);
  }
  await refreshAverageRating(context, entry);
}
