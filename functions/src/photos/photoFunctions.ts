import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';

export function createPhotoFunctions(_context: ServerContext): FunctionGroup {
  return {};
}
