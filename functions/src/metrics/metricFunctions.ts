import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { favoriteSchema } from '@fresh-sheet/domain/favorites/favorite';
import { recordRinkEventContract } from '@fresh-sheet/domain/metrics/metricContracts';
import { createPublicCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { createCreationTrigger } from '../core/triggers';
import { recordFavoriteEvent } from './recordFavoriteEvent';
import { recordRinkEvent } from './recordRinkEvent';

export function createMetricFunctions(context: ServerContext): FunctionGroup {
  return {
    recordRinkEvent: createPublicCallable(context, recordRinkEventContract, recordRinkEvent),
    recordFavoriteEvent: createCreationTrigger(COLLECTIONS.favorites, async (snapshot) => {
      const { data: favorite } = favoriteSchema.safeParse(snapshot.data());
      if (favorite) await recordFavoriteEvent(context, favorite);
    }),
  };
}
