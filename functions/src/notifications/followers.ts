import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Favorite, favoriteSchema } from '@fresh-sheet/domain/favorites/favorite';
import type { Firestore } from 'firebase-admin/firestore';
import { iteratePages, parseValidDocuments } from '../core/documents';
import { NOTIFICATION_PAGE_SIZE } from './sendNotifications';

/** Yields the favorites of `rinkId` that are not muted, a page at a time. */
export async function* iterateFollowers(db: Firestore, rinkId: string): AsyncGenerator<Favorite[]> {
  const favorites = db
    .collection(COLLECTIONS.favorites)
    .where('rinkId', '==', rinkId)
    .where('notify', '==', true);

  for await (const page of iteratePages(favorites, NOTIFICATION_PAGE_SIZE)) {
    const followers = parseValidDocuments(page, favoriteSchema);
    if (followers.length > 0) yield followers;
  }
}
