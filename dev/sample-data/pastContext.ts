import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';

/** Returns `context` with a clock that is `ageHours` behind, so that a handler writes old data. */
export function createPastContext(context: ServerContext, ageHours: number): ServerContext {
  return { ...context, clock: { now: () => context.clock.now() - ageHours * HOUR_MS } };
}
