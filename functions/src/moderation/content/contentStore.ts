import type { ContentSnapshot } from '@fresh-sheet/domain/moderation/contentSnapshot';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

export interface VisibleContent {
  snapshot: ContentSnapshot;
  /** Call it after the transaction's last read. */
  hide(): void;
}

/** How one kind of content is hidden and restored. Both methods only read. */
export interface ContentStore {
  /** Returns null when the content is deleted or hidden. */
  readVisible(db: Firestore, transaction: Transaction, id: string): Promise<VisibleContent | null>;
  /** Returns the function that restores the content, or null when it has been deleted. */
  prepareRestore(
    db: Firestore,
    transaction: Transaction,
    snapshot: ContentSnapshot,
  ): Promise<(() => void) | null>;
}
