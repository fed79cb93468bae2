import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type ContentTarget, getTargetKey } from '@fresh-sheet/domain/moderation/contentTarget';
import type { HiddenContent } from '@fresh-sheet/domain/moderation/hiddenContent';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/serverContext';

export function getHiddenRecordReference(db: Firestore, target: ContentTarget): DocumentReference {
  return db.collection(COLLECTIONS.hiddenContent).doc(getTargetKey(target));
}

export function writeHiddenRecord(
  { db, clock }: ServerContext,
  transaction: Transaction,
  fields: Omit<HiddenContent, 'hiddenAt'>,
): void {
  const record: HiddenContent = { ...fields, hiddenAt: clock.now() };
  transaction.set(getHiddenRecordReference(db, record.content), record);
}
