import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { epochMsSchema } from '@fresh-sheet/domain/fields/timestamps';
import { getTargetKey } from '@fresh-sheet/domain/moderation/contentTarget';
import { inboxEntrySchema } from '@fresh-sheet/domain/notifications/notification';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createKeyedHash } from '../core/keyedHash';
import type { ServerContext } from '../core/serverContext';
import type { AddressedNotification } from './notificationRequest';

const INBOX_RETENTION_MS = 90 * DAY_MS;

/** An inbox entry with the delivery state that only the server reads. */
export const storedEntrySchema = inboxEntrySchema.extend({
  revision: z.number(),
  sourceKey: z.string().nullable(),
  collapseKey: z.string(),
  pushExpiresAt: epochMsSchema,
  /** The devices that a retry must skip. `pushedAt` is set once no other device is left. */
  settledDeviceIds: z.array(z.string()),
});
export type StoredEntry = z.infer<typeof storedEntrySchema>;

// Keys are stored only as hashes, because they can hold the uid of an account that is deleted.
function buildEntry(context: ServerContext, notification: AddressedNotification): StoredEntry {
  const { userId, kind, key, title, body, path, actorId } = notification;
  const now = context.clock.now();
  return {
    id: createKeyedHash(context, 'notification', kind, key, userId),
    userId,
    kind,
    title,
    body,
    path,
    actorId,
    isRead: false,
    createdAt: now,
    pushedAt: null,
    revision: notification.revision ?? 0,
    sourceKey: notification.source ? getTargetKey(notification.source) : null,
    collapseKey: createKeyedHash(context, 'collapseKey', kind, notification.collapseKey ?? key),
    pushExpiresAt: notification.pushExpiresAt ?? now + DAY_MS,
    settledDeviceIds: [],
  };
}

/** Creates or revises the inbox entry of each notification. Returns the entries that it created. */
export async function writeInboxEntries(
  context: ServerContext,
  transaction: Transaction,
  notifications: AddressedNotification[],
): Promise<StoredEntry[]> {
  const inbox = context.db.collection(COLLECTIONS.notifications);
  const entries = notifications.map((notification) => buildEntry(context, notification));

  const references = entries
    .filter((_, index) => !notifications[index]?.isKeyUnique)
    .map(({ id }) => inbox.doc(id));
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  const storedRevisions = new Map<string, number | undefined>(
    snapshots.map((snapshot) => [snapshot.id, snapshot.get('revision')]),
  );
  const createdEntries: StoredEntry[] = [];

  for (const entry of entries) {
    const { id, title, body, revision, createdAt } = entry;
    const storedRevision = storedRevisions.get(id);
    if (storedRevision === undefined) {
      const deleteAt = new Date(createdAt + INBOX_RETENTION_MS);
      transaction.set(inbox.doc(id), { ...entry, deleteAt });
      createdEntries.push(entry);
    } else if (revision > storedRevision) {
      transaction.update(inbox.doc(id), { title, body, revision, createdAt, isRead: false });
    }
  }
  return createdEntries;
}
