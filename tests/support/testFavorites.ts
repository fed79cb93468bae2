import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Favorite, getFavoriteId } from '@fresh-sheet/domain/favorites/favorite';
import { FieldValue } from 'firebase-admin/firestore';
import { writeData } from './adminClient';

export function createTestFavorite(
  userId: string,
  rinkId: string,
  overrides: Partial<Pick<Favorite, 'notify' | 'sessionTypes'>> = {},
): Promise<void> {
  return writeData(COLLECTIONS.favorites, getFavoriteId(userId, rinkId), {
    userId,
    rinkId,
    notify: true,
    sessionTypes: [],
    createdAt: FieldValue.serverTimestamp(),
    ...overrides,
  });
}
