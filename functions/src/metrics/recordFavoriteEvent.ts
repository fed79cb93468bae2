import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Favorite } from '@fresh-sheet/domain/favorites/favorite';
import { getZonedTime, timeZoneSchema } from '@fresh-sheet/domain/time/zonedTime';
import type { ServerContext } from '../core/serverContext';
import { createMetricEvent, ignoreDuplicateEvent } from './metricEvent';

/** Counts a new favorite once per user, rink and day, however often the heart is toggled. */
export async function recordFavoriteEvent(
  context: ServerContext,
  { userId, rinkId, createdAt }: Pick<Favorite, 'userId' | 'rinkId' | 'createdAt'>,
): Promise<void> {
  const rinkSnapshot = await context.db.collection(COLLECTIONS.rinks).doc(rinkId).get();
  const { data: timeZone } = timeZoneSchema.safeParse(rinkSnapshot.get('timeZone'));
  if (!timeZone) return;

  const day = getZonedTime(createdAt, timeZone).date;
  await context.db
    .runTransaction(async (transaction) =>
      createMetricEvent(context, transaction, { rinkId, kind: 'favorite', day }, userId),
    )
    .catch(ignoreDuplicateEvent);
}
