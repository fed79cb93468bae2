import { formatCount } from '../text/countFormat';
import { joinDetails } from '../text/joinDetails';
import { formatLocalDate } from '../time/timeFormat';
import type { Occurrence } from './expandSessions';
import { formatTimeRange } from './sessionFormat';

const MAX_LISTED_COUNT = 3;

export interface OverlapWarning {
  title: string;
  message: string;
}

/** Words the result of `findOverlaps`. Returns null when it is empty. */
export function buildOverlapWarning(overlaps: Occurrence[]): OverlapWarning | null {
  const [firstOverlap] = overlaps;
  if (!firstOverlap) return null;

  const sheetName = firstOverlap.session.sheetName ?? 'the same sheet';
  const lines = overlaps
    .slice(0, MAX_LISTED_COUNT)
    .map((overlap) =>
      joinDetails(overlap.session.title, formatLocalDate(overlap.date), formatTimeRange(overlap)),
    );
  if (overlaps.length > MAX_LISTED_COUNT)
    lines.push(`and ${overlaps.length - MAX_LISTED_COUNT} more`);

  return {
    title: `Overlaps ${formatCount(overlaps.length, 'session')} on ${sheetName}`,
    message: lines.join('\n'),
  };
}
