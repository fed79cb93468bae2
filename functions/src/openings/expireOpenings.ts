import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getOpeningStatus } from '@fresh-sheet/domain/openings/opening';
import { buildOpeningState } from '@fresh-sheet/domain/openings/openingState';
import { processDocuments } from '../core/processDocuments';
import type { ServerContext } from '../core/serverContext';
import { updateOpeningState } from './openingStore';

export async function expireOpenings({ db }: ServerContext, now: number): Promise<void> {
  const startedOpenings = db
    .collection(COLLECTIONS.benchOpenings)
    .where('status', '==', 'open')
    .where('startsAt', '<=', now)
    .orderBy('startsAt');

  await processDocuments(startedOpenings, ({ id }) =>
    updateOpeningState(db, id, ({ opening, offers }) =>
      buildOpeningState({ ...opening, status: getOpeningStatus(opening, now) }, offers),
    ),
  );
}
