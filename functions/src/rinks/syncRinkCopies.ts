import { isDeepStrictEqual } from 'node:util';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { copyRinkFields } from '@fresh-sheet/domain/openings/buildOpening';
import { applyRinkEdit } from '@fresh-sheet/domain/openings/openingTransitions';
import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { readRink } from '../core/documentReaders';
import { updateDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import type { DocumentChange } from '../core/triggers';
import { updateOpeningState } from '../openings/openingStore';
import { readUpcomingOpenings } from '../openings/readUpcomingOpenings';

const NAME_COPY_COLLECTIONS = [
  COLLECTIONS.claims,
  COLLECTIONS.reports,
  COLLECTIONS.reviews,
  COLLECTIONS.rinkRequests,
];

function haveSameCopiedFields(first: Rink, second: Rink): boolean {
  return isDeepStrictEqual(copyRinkFields(first), copyRinkFields(second));
}

async function updateNameCopies({ db }: ServerContext, rink: Rink): Promise<void> {
  for (const collectionId of NAME_COPY_COLLECTIONS) {
    const copies = db.collection(collectionId).where('rinkId', '==', rink.id);
    await updateDocuments(copies, { rinkName: rink.name });
  }
}

async function updateOpenings(context: ServerContext, rink: Rink): Promise<void> {
  for (const { id } of await readUpcomingOpenings(context, rink.id)) {
    // The poster may have moved the game to another rink since the query.
    await updateOpeningState(context.db, id, (state) =>
      state.opening.rinkId === rink.id ? applyRinkEdit(state, rink) : state,
    );
  }
}

async function updateCopies(context: ServerContext, previousRink: Rink, rink: Rink): Promise<void> {
  if (haveSameCopiedFields(previousRink, rink)) return;
  if (previousRink.name !== rink.name) await updateNameCopies(context, rink);
  await updateOpenings(context, rink);

  // These writes may have overwritten those of the trigger for a later edit.
  const latestRink = await readRink(context.db, rink.id);
  if (latestRink) await updateCopies(context, rink, latestRink);
}

/** Carries a rink's new name, address, position or zone into the documents that copy them. */
export async function syncRinkCopies(
  context: ServerContext,
  { before, after }: DocumentChange,
): Promise<void> {
  const rink = await readRink(context.db, after.id);
  if (rink) await updateCopies(context, rinkSchema.parse(before.data()), rink);
}
