import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { isDirectoryChange, syncDirectoryRink } from './syncDirectoryRink';

export function createDirectoryFunctions(context: ServerContext): FunctionGroup {
  return {
    syncDirectoryOnRinkWrite: onDocumentWritten(
      { document: `${COLLECTIONS.rinks}/{rinkId}`, retry: true },
      async ({ data, params }) => {
        if (!data || !isDirectoryChange(data.before, data.after)) return;
        await syncDirectoryRink(context.db, params.rinkId, context.clock.now());
      },
    ),
  };
}
