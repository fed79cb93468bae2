import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableResponse } from '@fresh-sheet/domain/callableContract';
import { buildTargetDetails } from '@fresh-sheet/domain/moderation/auditEntry';
import type { ContentSnapshot } from '@fresh-sheet/domain/moderation/contentSnapshot';
import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import { hiddenContentSchema } from '@fresh-sheet/domain/moderation/hiddenContent';
import type { restoreContentContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runAuditedAction } from './auditedAction';
import { CONTENT_STORES } from './content/contentStores';
import { deleteFlags, readFlags } from './flagResolution';
import { getHiddenRecordReference, writeHiddenRecord } from './hiddenRecords';
import { readUserStatus } from './userStatus';

/** Also closes its flags. Content that a suspension hid then stays hidden after reinstatement. */
export function hideContent(
  context: ServerContext,
  moderator: User,
  target: ContentTarget,
): Promise<null> {
  const { db } = context;
  const recordReference = getHiddenRecordReference(db, target);

  return runAuditedAction(context, moderator.id, async (transaction) => {
    const visibleContent = await CONTENT_STORES[target.kind].readVisible(
      db,
      transaction,
      target.id,
    );
    const record = await readDocument(recordReference, hiddenContentSchema, transaction);
    const content = visibleContent?.snapshot ?? (record?.isFromSuspension ? record.content : null);
    if (!content) {
      throw new RefusalError('content_not_visible', `${target.kind} "${target.id}" is not visible`);
    }

    deleteFlags(db, transaction, await readFlags(db, transaction, target));
    visibleContent?.hide();
    writeHiddenRecord(context, transaction, { content, isFromSuspension: false });
    return [buildTargetDetails('content_hidden', content)];
  });
}

/** A suspended user cannot answer anyone, so nothing of theirs may return to the board. */
async function requireRestorable(
  db: Firestore,
  transaction: Transaction,
  { kind, authorId }: ContentSnapshot,
): Promise<void> {
  if (!authorId || (kind !== 'listing' && kind !== 'opening')) return;
  if ((await readUserStatus(db, transaction, authorId)) === 'suspended') {
    throw new RefusalError('author_suspended', `uid "${authorId}" has status "suspended"`);
  }
}

export async function restoreContent(
  context: ServerContext,
  moderator: User,
  target: ContentTarget,
): Promise<CallableResponse<typeof restoreContentContract>> {
  const { db } = context;
  const recordReference = getHiddenRecordReference(db, target);
  let isRestored = false;

  await runAuditedAction(context, moderator.id, async (transaction) => {
    const record = await readDocument(recordReference, hiddenContentSchema, transaction);
    if (!record) {
      throw new RefusalError('already_handled', `${target.kind} "${target.id}" is not hidden`);
    }
    const { content } = record;
    await requireRestorable(db, transaction, content);
    const restore = await CONTENT_STORES[content.kind].prepareRestore(db, transaction, content);

    restore?.();
    transaction.delete(recordReference);
    isRestored = restore !== null;
    return isRestored ? [buildTargetDetails('content_restored', content)] : [];
  });
  return { isRestored };
}
