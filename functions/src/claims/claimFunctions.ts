import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';

export function createClaimFunctions(_context: ServerContext): FunctionGroup {
  return {};
}
