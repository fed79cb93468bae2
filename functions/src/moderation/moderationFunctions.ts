import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';

export function createModerationFunctions(_context: ServerContext): FunctionGroup {
  return {};
}
