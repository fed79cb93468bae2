import { userSchema } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';
import type { Firestore } from 'firebase-admin/firestore';
import { parseValidDocuments } from '../core/parseValidDocuments';
import { readBlockedUids } from './blocks';

const recipientSchema = userSchema.pick({
  id: true,
  status: true,
  disabledNotificationKinds: true,
});

/**
 * Keeps the notifications whose recipient is active, has their kind switched on, is not their
 * actor and has no block with their actor.
 */
export async function filterAllowedNotifications<
  Item extends Pick<InboxEntry, 'userId' | 'kind' | 'actorId'>,
>(db: Firestore, notifications: Item[]): Promise<Item[]> {
  if (notifications.length === 0) return [];

  const userSnapshots = await db.getAll(
    ...notifications.map(({ userId }) => db.collection(COLLECTIONS.users).doc(userId)),
  );
  const recipientsById = new Map(
    parseValidDocuments(userSnapshots, recipientSchema).map((user) => [user.id, user]),
  );
  const blockedUidsByActor = new Map<string | null, Set<string>>();
  for (const actorId of new Set(notifications.flatMap(({ actorId }) => actorId ?? []))) {
    blockedUidsByActor.set(actorId, await readBlockedUids(db, actorId));
  }

  return notifications.filter(({ userId, kind, actorId }) => {
    const recipient = recipientsById.get(userId);
    return (
      recipient?.status === 'active' &&
      !recipient.disabledNotificationKinds.includes(kind) &&
      userId !== actorId &&
      !blockedUidsByActor.get(actorId)?.has(userId)
    );
  });
}
