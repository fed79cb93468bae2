import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { addRinkContract, geocodeAddressContract } from '@fresh-sheet/domain/rinks/rinkContracts';
import { createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { createUpdateTrigger } from '../core/triggers';
import { geocodeAddress } from '../geocoding/geocodeAddress';
import { addRink } from './addRink';
import { syncRinkCopies } from './syncRinkCopies';

export function createRinkFunctions(context: ServerContext): FunctionGroup {
  return {
    addRink: createUserCallable(context, addRinkContract, addRink),
    geocodeAddress: createUserCallable(context, geocodeAddressContract, geocodeAddress),
    syncRinkCopies: createUpdateTrigger(COLLECTIONS.rinks, (change) =>
      syncRinkCopies(context, change),
    ),
  };
}
