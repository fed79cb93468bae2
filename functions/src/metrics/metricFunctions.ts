import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { favoriteSchema } from '@fresh-sheet/domain/favorites/favorite';
import { recordRinkEventContract } from '@fresh-sheet/domain/metrics/metricContracts';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { createPublicCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { recordFavoriteEvent } from './recordFavoriteEvent';
import { recordRinkEvent } from './recordRinkEvent';

export function createMetricFunctions(context: ServerContext): FunctionGroup {
  return {
    recordRinkEvent: createPublicCallable(context, recordRinkEventContract, recordRinkEvent),
    recordFavoriteEvent: onDocumentCreated(
      { document: `${COLLECTIONS.favorites}/{favoriteId}`, retry: true },
      async (event) => {
        const { data: favorite } = favoriteSchema.safeParse(event.data?.data());
        if (favorite) await recordFavoriteEvent(context, favorite);
      },
    ),
  };
}
