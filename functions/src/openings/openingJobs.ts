import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getOpeningStatus } from '@fresh-sheet/domain/openings/opening';
import { buildOpeningState } from '@fresh-sheet/domain/openings/openingState';
import { iteratePages } from '../core/documents';
import type { ScheduledJob } from '../core/scheduledJob';
import type { ServerContext } from '../core/serverContext';
import { updateOpeningState } from './openingStore';

export async function expireOpenings({ db }: ServerContext, now: number): Promise<void> {
  const startedOpenings = db
    .collection(COLLECTIONS.benchOpenings)
    .where('status', '==', 'open')
    .where('startsAt', '<=', now)
    .orderBy('startsAt');

  function expireOpening(openingId: string): Promise<void> {
    return updateOpeningState(db, openingId, ({ opening, offers }) =>
      buildOpeningState({ ...opening, status: getOpeningStatus(opening, now) }, offers),
    );
  }

  for await (const page of iteratePages(startedOpenings)) {
    await Promise.all(page.map(({ id }) => expireOpening(id)));
  }
}

export const OPENING_JOBS: ScheduledJob[] = [
  { name: 'expireOpenings', schedule: 'every 5 minutes', run: expireOpenings },
];
