import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { MINUTE_MS, SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { iteratePages, parseValidDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { filterAllowedNotifications } from './allowedNotifications';
import { storedEntrySchema } from './inboxEntries';
import { pushEntries } from './pushEntries';
import { NOTIFICATION_PAGE_SIZE } from './sendNotifications';

const RETRY_PUSH_TIMEOUT_MS = 15 * SECOND_MS;

/** A newer entry may still be in its first attempt. */
const MIN_ENTRY_AGE_MS = MINUTE_MS;

/** Pushes the unread entries that lack `pushedAt`, until their `pushExpiresAt`. */
export async function retryPushes(context: ServerContext, now: number): Promise<void> {
  const unpushedEntries = context.db
    .collection(COLLECTIONS.notifications)
    .where('pushedAt', '==', null)
    .where('pushExpiresAt', '>', now)
    .orderBy('pushExpiresAt');

  for await (const page of iteratePages(unpushedEntries, NOTIFICATION_PAGE_SIZE)) {
    const dueEntries = parseValidDocuments(page, storedEntrySchema).filter(
      ({ isRead, createdAt }) => !isRead && now - createdAt >= MIN_ENTRY_AGE_MS,
    );
    const allowedEntries = await filterAllowedNotifications(context.db, dueEntries);
    await pushEntries(context, allowedEntries, RETRY_PUSH_TIMEOUT_MS);
  }
}
