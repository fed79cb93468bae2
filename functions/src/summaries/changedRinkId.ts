import { documentIdSchema } from '@fresh-sheet/domain/fields/documentId';
import type { Change, DocumentSnapshot } from 'firebase-functions/firestore';

/** Returns the `rinkId` of a created, updated or deleted document, or null if it is malformed. */
export function getChangedRinkId({ before, after }: Change<DocumentSnapshot>): string | null {
  return documentIdSchema.safeParse(after.get('rinkId') ?? before.get('rinkId')).data ?? null;
}
