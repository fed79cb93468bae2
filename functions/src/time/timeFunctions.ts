import { getServerTimeContract } from '@fresh-sheet/domain/time/timeContracts';
import { createPublicCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';

export function createTimeFunctions(context: ServerContext): FunctionGroup {
  return {
    getServerTime: createPublicCallable(context, getServerTimeContract, async ({ clock }) =>
      clock.now(),
    ),
  };
}
