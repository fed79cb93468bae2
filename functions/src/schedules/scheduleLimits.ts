import { MAX_SCHEDULE_BYTES, MAX_SESSIONS_PER_RINK } from '@fresh-sheet/domain/schedules/schedule';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { RefusalError } from '../core/refusalError';

/** Throws a refusal when `sessions` would not fit a rink's schedule document. */
export function checkScheduleLimits(rinkId: string, sessions: Session[]): void {
  if (sessions.length > MAX_SESSIONS_PER_RINK) {
    throw new RefusalError(
      'too_many_sessions',
      `rinkId "${rinkId}" would have ${sessions.length} current sessions; the limit is ${MAX_SESSIONS_PER_RINK}`,
    );
  }
  const sizeBytes = Buffer.byteLength(JSON.stringify(sessions));
  if (sizeBytes > MAX_SCHEDULE_BYTES) {
    throw new RefusalError(
      'schedule_too_large',
      `rinkId "${rinkId}" would have a schedule of ${sizeBytes} bytes; the limit is ${MAX_SCHEDULE_BYTES}`,
    );
  }
}
