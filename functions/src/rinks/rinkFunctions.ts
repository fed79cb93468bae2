import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';

export function createRinkFunctions(_context: ServerContext): FunctionGroup {
  return {};
}
