import type { updateDisplayNameContract } from '@fresh-sheet/domain/accounts/accountContracts';
import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { Firestore } from 'firebase-admin/firestore';
import { updateDocuments } from '../core/documents';
import type { RateLimit } from '../core/rateLimit';
import type { ServerContext } from '../core/serverContext';
import { consumeUserRateLimit, runUserTransaction } from '../core/userTransaction';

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

async function updateNameCopies(db: Firestore, uid: string, displayName: string): Promise<void> {
  for (const { collection, uidField, nameField } of NAME_COPIES) {
    const copies = db.collection(collection).where(uidField, '==', uid);
    await updateDocuments(copies, { [nameField]: displayName });
  }
}

export async function updateDisplayName(
  context: ServerContext,
  user: User,
  { displayName }: CallableRequest<typeof updateDisplayNameContract>,
): Promise<null> {
  const { db } = context;
  if (displayName === user.displayName) return null;

  await consumeUserRateLimit(context, NAME_CHANGE_LIMIT, user.id);
  // The copies are first, so that an interrupted change looks unsaved and the user repeats it.
  await updateNameCopies(db, user.id, displayName);
  await runUserTransaction(db, user.id, async (transaction) => {
    transaction.update(db.collection(COLLECTIONS.users).doc(user.id), { displayName });
  });
  // A post or note that committed between the two steps above copied the earlier name.
  await updateNameCopies(db, user.id, displayName);
  return null;
}
