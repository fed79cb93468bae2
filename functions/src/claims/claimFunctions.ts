import { startClaimContract, verifyClaimContract } from '@fresh-sheet/domain/claims/claimContracts';
import { createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { startClaim } from './startClaim';
import { verifyClaim } from './verifyClaim';

export function createClaimFunctions(context: ServerContext): FunctionGroup {
  return {
    startClaim: createUserCallable(context, startClaimContract, startClaim),
    verifyClaim: createUserCallable(context, verifyClaimContract, verifyClaim),
  };
}
