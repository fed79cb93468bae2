import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { isOnBoard, openingSchema } from '@fresh-sheet/domain/openings/opening';
import { formatGameSummary, formatOpeningTitle } from '@fresh-sheet/domain/openings/openingFormat';
import { hasSameRequirements } from '@fresh-sheet/domain/openings/openingTransitions';
import { readDocument } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { findFittingListings } from '../free-agency/findFittingListings';
import { sendNotifications } from '../notifications/sendNotifications';
import { getOpeningReference, updateOpeningState } from './openingStore';

const MAX_NOTIFIED_COUNT = 50;

/** Tells the nearest fitting players, each once per opening, and records `notifiedCount`. */
export async function notifyFittingPlayers(
  context: ServerContext,
  openingId: string,
): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const opening = await readDocument(getOpeningReference(db, openingId), openingSchema);
  if (!opening || !isOnBoard(opening, now)) return;

  const listings = await findFittingListings(db, opening, MAX_NOTIFIED_COUNT, now);
  const playerIds = listings.map(({ userId }) => userId);
  const notifiedCount = await sendNotifications(context, playerIds, {
    kind: 'opening_match',
    key: openingId,
    source: { kind: 'opening', id: openingId },
    title: formatOpeningTitle(opening),
    body: formatGameSummary(opening),
    path: buildAppPath('opening', openingId),
    actorId: opening.userId,
    pushExpiresAt: opening.startsAt,
  });

  // After a concurrent edit, the run that the edit started records its own count.
  await updateOpeningState(db, openingId, (state) =>
    hasSameRequirements(state.opening, opening)
      ? { ...state, opening: { ...state.opening, notifiedCount } }
      : state,
  );
}
