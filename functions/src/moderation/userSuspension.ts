import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { hiddenContentSchema } from '@fresh-sheet/domain/moderation/hiddenContent';
import type {
  reinstateUserContract,
  suspendUserContract,
} from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getEmailHistoryReference } from '../accounts/emailHistory';
import { readUser } from '../core/documentReaders';
import { readDocuments } from '../core/documents';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runAuditedAction } from './auditedAction';
import type { VisibleContent } from './content/contentStore';
import { CONTENT_STORES } from './content/contentStores';
import { getHiddenRecordReference, writeHiddenRecord } from './hiddenRecords';

async function requireUserStatus(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  expectedStatus: User['status'],
): Promise<void> {
  const user = await readUser(db, uid, transaction);
  if (user?.status === expectedStatus) return;
  throw new RefusalError(
    'already_handled',
    `uid "${uid}" does not have status "${expectedStatus}"`,
  );
}

/** Includes filled openings, which reopen when a player withdraws. */
async function readBoardContent(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<VisibleContent[]> {
  const openings = await transaction.get(
    db
      .collection(COLLECTIONS.benchOpenings)
      .where('userId', '==', uid)
      .where('status', 'in', ['open', 'filled']),
  );
  const contents = await Promise.all([
    CONTENT_STORES.listing.readVisible(db, transaction, uid),
    ...openings.docs.map(({ id }) => CONTENT_STORES.opening.readVisible(db, transaction, id)),
  ]);
  return contents.filter((content) => content !== null);
}

/** Also takes the user's listing and openings off the board. Their reports and reviews stay. */
export function suspendUser(
  context: ServerContext,
  moderator: User,
  { userId, reason }: CallableRequest<typeof suspendUserContract>,
): Promise<null> {
  const { db } = context;
  return runAuditedAction(context, moderator.id, async (transaction) => {
    if (userId === moderator.id) {
      throw new RefusalError('cannot_suspend_self', `userId "${userId}" is the caller`);
    }
    await requireUserStatus(db, transaction, userId, 'active');

    for (const { snapshot, hide } of await readBoardContent(db, transaction, userId)) {
      hide();
      writeHiddenRecord(context, transaction, { content: snapshot, isFromSuspension: true });
    }
    transaction.update(db.collection(COLLECTIONS.users).doc(userId), { status: 'suspended' });
    return [{ action: 'user_suspended', userId, reason }];
  });
}

/** Also restores what the suspension hid, but not what a moderator hid for its own sake. */
export function reinstateUser(
  context: ServerContext,
  moderator: User,
  { userId }: CallableRequest<typeof reinstateUserContract>,
): Promise<null> {
  const { db } = context;
  const recordQuery = db
    .collection(COLLECTIONS.hiddenContent)
    .where('content.authorId', '==', userId)
    .where('isFromSuspension', '==', true);

  return runAuditedAction(context, moderator.id, async (transaction) => {
    await requireUserStatus(db, transaction, userId, 'suspended');
    const { users: authUsers } = await context.auth.getUsers([{ uid: userId }]);
    const records = await readDocuments(recordQuery, hiddenContentSchema, transaction);
    const restoreFunctions = await Promise.all(
      records.map(({ content }) =>
        CONTENT_STORES[content.kind].prepareRestore(db, transaction, content),
      ),
    );

    for (const restore of restoreFunctions) restore?.();
    for (const { content } of records) transaction.delete(getHiddenRecordReference(db, content));
    transaction.update(db.collection(COLLECTIONS.users).doc(userId), { status: 'active' });
    // The suspension may come from a deleted account, and would return at the next sign-up.
    const email = authUsers[0]?.email;
    if (email) {
      const historyReference = getEmailHistoryReference(context, email);
      transaction.set(historyReference, { isSuspended: false }, { merge: true });
    }
    return [{ action: 'user_reinstated', userId }];
  });
}
