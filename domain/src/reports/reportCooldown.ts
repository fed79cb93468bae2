import type { Refusal } from '../refusals/refusal';
import { MINUTE_MS, SECOND_MS } from '../time/durations';

export const REPORT_COOLDOWN_MS = 30 * MINUTE_MS;

/**
 * Returns the refusal for a report at `observedAt` that lies less than 30 minutes before or after
 * one of `otherReportTimes`, the same user's reports for the same rink. Otherwise returns null.
 */
export function getCooldownRefusal(
  observedAt: number,
  otherReportTimes: number[],
  now: number,
): Refusal | null {
  const conflictingTimes = otherReportTimes.filter(
    (reportTime) => Math.abs(reportTime - observedAt) < REPORT_COOLDOWN_MS,
  );
  if (conflictingTimes.length === 0) return null;

  const retryAfterMs = Math.max(...conflictingTimes) + REPORT_COOLDOWN_MS - now;
  // A report that waited in the queue can arrive when there is nothing left to wait for.
  if (retryAfterMs <= 0) return { errorCode: 'report_cooldown_elapsed' };
  return { errorCode: 'report_cooldown', retryAfterSeconds: Math.ceil(retryAfterMs / SECOND_MS) };
}
