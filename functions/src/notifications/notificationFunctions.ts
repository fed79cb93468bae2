import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';

export function createNotificationFunctions(_context: ServerContext): FunctionGroup {
  return {};
}
