import { documentIdSchema } from '@fresh-sheet/domain/fields/documentId';
import type { DocumentChange } from '../core/triggers';

/** Returns the id of the rink whose summary a write to a report or review affects, or null. */
export function getChangedRinkId({ before, after }: DocumentChange): string | null {
  // Renaming a rink rewrites all of its reports and reviews, and changes nothing that is summarized.
  if (before.exists && after.exists && before.get('rinkName') !== after.get('rinkName'))
    return null;
  return documentIdSchema.safeParse(after.get('rinkId') ?? before.get('rinkId')).data ?? null;
}
