import type { updateDisplayNameContract } from '@fresh-sheet/domain/accounts/accountContracts';
import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { updateDocuments } from '../core/documents';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import type { ServerContext } from '../core/serverContext';

const NAME_CHANGE_LIMIT: RateLimit = { name: 'nameChanges', maxCount: 5, windowMs: DAY_MS };

/** A user document is private, so these collections hold a copy of the name. */
const NAME_COPIES = [
  { collection: COLLECTIONS.reports, uidField: 'userId', nameField: 'authorName' },
  { collection: COLLECTIONS.reviews, uidField: 'userId', nameField: 'authorName' },
  { collection: COLLECTIONS.referrals, uidField: 'refereeId', nameField: 'refereeName' },
  { collection: COLLECTIONS.freeAgents, uidField: 'userId', nameField: 'displayName' },
  { collection: COLLECTIONS.conversations, uidField: 'otherUserId', nameField: 'otherUserName' },
  { collection: COLLECTIONS.benchOpenings, uidField: 'userId', nameField: 'posterName' },
  { collection: COLLECTIONS.openingOffers, uidField: 'playerId', nameField: 'playerName' },
];

export async function updateDisplayName(
  context: ServerContext,
  user: User,
  { displayName }: CallableRequest<typeof updateDisplayNameContract>,
): Promise<null> {
  const { db } = context;
  await consumeRateLimit(context, NAME_CHANGE_LIMIT, user.id);

  await Promise.all(
    NAME_COPIES.map(({ collection, uidField, nameField }) => {
      const copies = db.collection(collection).where(uidField, '==', user.id);
      return updateDocuments(copies, { [nameField]: displayName });
    }),
  );
  // Written last, so that an interrupted change looks unsaved and the user repeats it.
  await db.collection(COLLECTIONS.users).doc(user.id).update({ displayName });
  return null;
}
