import { splitIntoChunks } from '@fresh-sheet/domain/lists/splitIntoChunks';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../core/serverContext';
import { filterAllowedNotifications } from './allowedNotifications';
import { writeInboxEntries } from './inboxEntries';
import type { AddressedNotification, NotificationRequest } from './notificationRequest';
import { pushEntries } from './pushEntries';

export const NOTIFICATION_PAGE_SIZE = 250;

/** Short, because a user may be waiting for the callable. `retryPushes` sends what is left. */
const FIRST_PUSH_TIMEOUT_MS = 2 * SECOND_MS;

/**
 * Every notification passes through this function, at most `NOTIFICATION_PAGE_SIZE` at a time.
 * It rejects only when the inbox entries cannot be written, never because of a push.
 * `addWrites` adds the caller's own writes to the commit of those entries.
 */
export async function deliverNotifications(
  context: ServerContext,
  notifications: AddressedNotification[],
  addWrites?: (transaction: Transaction) => void,
): Promise<number> {
  const { db } = context;
  if (notifications.length === 0 && !addWrites) return 0;

  // One transaction, so that a concurrent account deletion leaves no entry for or about its user.
  const { recipientCount, createdEntries } = await db.runTransaction(async (transaction) => {
    const allowed = await filterAllowedNotifications(db, notifications, transaction);
    const entries = await writeInboxEntries(context, transaction, allowed);
    addWrites?.(transaction);
    return { recipientCount: allowed.length, createdEntries: entries };
  });
  // Only the call that created an entry pushes it, so concurrent duplicates push once.
  await pushEntries(context, createdEntries, FIRST_PUSH_TIMEOUT_MS).catch((error) =>
    logger.warn(`pushing ${createdEntries.length} entries failed and will be retried: ${error}`),
  );
  return recipientCount;
}

/**
 * Sends `notification` to each of `userIds`. Call it after the commit, outside any transaction.
 * Returns the number of recipients, including those whom an earlier call with its key reached.
 */
export async function sendNotifications(
  context: ServerContext,
  userIds: readonly string[],
  notification: NotificationRequest,
): Promise<number> {
  const notifications = [...new Set(userIds)].map((userId) => ({ ...notification, userId }));
  let recipientCount = 0;
  for (const page of splitIntoChunks(notifications, NOTIFICATION_PAGE_SIZE)) {
    recipientCount += await deliverNotifications(context, page);
  }
  return recipientCount;
}
