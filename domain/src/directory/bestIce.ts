import { type Condition, getConditionLevel } from '../reports/condition';
import { getReportFreshness } from '../reports/freshness';
import type { DirectoryRink } from './directoryRink';

const MAX_BEST_ICE_COUNT = 5;

export interface ReportedRink {
  rink: DirectoryRink;
  condition: Condition;
}

/**
 * Returns up to five of `rinks` by their report under 24 h old: highest rating first, then newest.
 * A poor or closed rink is never recommended.
 */
export function listBestIce(
  rinks: DirectoryRink[],
  conditionsByRinkId: Map<string, Condition>,
  now: number,
): ReportedRink[] {
  const reportedRinks: ReportedRink[] = [];
  for (const rink of rinks) {
    const condition = conditionsByRinkId.get(rink.id);
    if (!condition || getReportFreshness(condition.observedAt, now) === 'stale') continue;
    if (getConditionLevel(condition) !== 'poor') reportedRinks.push({ rink, condition });
  }
  return reportedRinks
    .sort(
      ({ condition: first }, { condition: second }) =>
        second.rating - first.rating || second.observedAt - first.observedAt,
    )
    .slice(0, MAX_BEST_ICE_COUNT);
}
