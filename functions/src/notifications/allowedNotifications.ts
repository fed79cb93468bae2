import { userSchema } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseValidDocuments } from '../core/documents';
import { readBlockedUids } from '../moderation/blocks';

const participantSchema = userSchema.pick({
  id: true,
  status: true,
  disabledNotificationKinds: true,
});

/**
 * Keeps the notifications whose recipient is active, has their kind switched on, is not their
 * actor and has no block with their actor, and whose actor's account is not deleted.
 */
export async function filterAllowedNotifications<
  Item extends Pick<InboxEntry, 'userId' | 'kind' | 'actorId'>,
>(db: Firestore, notifications: Item[], transaction?: Transaction): Promise<Item[]> {
  if (notifications.length === 0) return [];

  const actorIds = new Set(notifications.flatMap(({ actorId }) => actorId ?? []));
  const uids = [...notifications.map(({ userId }) => userId), ...actorIds];
  const userSnapshots = await (transaction ?? db).getAll(
    ...uids.map((uid) => db.collection(COLLECTIONS.users).doc(uid)),
  );
  const usersById = new Map(
    parseValidDocuments(userSnapshots, participantSchema)
      .filter(({ status }) => status !== 'deleting')
      .map((user) => [user.id, user]),
  );
  const blockedUidsByActor = new Map<string | null, Set<string>>();
  for (const actorId of actorIds) {
    blockedUidsByActor.set(actorId, await readBlockedUids(db, actorId));
  }

  return notifications.filter(({ userId, kind, actorId }) => {
    const recipient = usersById.get(userId);
    return (
      recipient?.status === 'active' &&
      !recipient.disabledNotificationKinds.includes(kind) &&
      userId !== actorId &&
      (actorId === null || usersById.has(actorId)) &&
      !blockedUidsByActor.get(actorId)?.has(userId)
    );
  });
}
