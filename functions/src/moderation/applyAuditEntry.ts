import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type AuditEntry, auditEntrySchema } from '@fresh-sheet/domain/moderation/auditEntry';
import { getTargetKey } from '@fresh-sheet/domain/moderation/contentTarget';
import { deleteDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { syncDirectoryRink } from '../directory/syncDirectoryRink';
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

async function deleteQuotingNotifications(
  { db }: ServerContext,
  { action, target }: AuditEntry,
): Promise<void> {
  if (action !== 'content_hidden' || !target) return;
  const inbox = db.collection(COLLECTIONS.notifications);
  await deleteDocuments(inbox.where('sourceKey', '==', getTargetKey(target)));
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
  await deleteQuotingNotifications(context, entry);
  await refreshAverageRating(context, entry);
}
