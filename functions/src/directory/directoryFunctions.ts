import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { createWriteTrigger } from '../core/triggers';
import { isDirectoryChange, syncDirectoryRink } from './syncDirectoryRink';

export function createDirectoryFunctions(context: ServerContext): FunctionGroup {
  return {
    syncDirectoryRink: createWriteTrigger(COLLECTIONS.rinks, async ({ before, after }) => {
      if (!isDirectoryChange(before, after)) return;
      await syncDirectoryRink(context.db, after.id, context.clock.now());
    }),
  };
}
