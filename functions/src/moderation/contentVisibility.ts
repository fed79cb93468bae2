import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableResponse } from '@fresh-sheet/domain/callableContract';
import { buildTargetDetails } from '@fresh-sheet/domain/moderation/auditEntry';
import type { ContentSnapshot } from '@fresh-sheet/domain/moderation/contentSnapshot';
import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import { hiddenContentSchema } from '@fresh-sheet/domain/moderation/hiddenContent';
import type { restoreContentContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { requireActiveRink } from '../core/authorization';
import { readUser } from '../core/documentReaders';
import { readDocument } from '../core/documents';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runAuditedAction } from './auditedAction';
import { CONTENT_STORES } from './content/contentStores';
import { deleteFlags, readFlags } from './flagResolution';
import { getHiddenRecordReference, writeHiddenRecord } from './hiddenRecords';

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

/** Nothing may return to the board from a suspended user, who cannot answer, or at a hidden rink. */
async function requireRestorable(
  db: Firestore,
  transaction: Transaction,
  { kind, authorId, rink }: ContentSnapshot,
): Promise<void> {
  if (kind === 'opening' && rink) await requireActiveRink(db, rink.id, transaction);
  if (!authorId || (kind !== 'listing' && kind !== 'opening')) return;
  const author = await readUser(db, authorId, transaction);
  if (author?.status === 'suspended') {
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
