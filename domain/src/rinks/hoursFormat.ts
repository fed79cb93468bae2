import { MINUTES_PER_DAY } from '../time/durations';
import { formatClockTime } from '../time/timeFormat';
import type { OpenInterval } from './hours';

function formatInterval({ openMinute, closeMinute }: OpenInterval): string {
  if (openMinute === 0 && closeMinute === MINUTES_PER_DAY) return 'Open 24 hours';
  return `${formatClockTime(openMinute)} – ${formatClockTime(closeMinute)}`;
}

/** Returns one line of text per interval of a day, earliest first, or "Closed". */
export function formatDayHours(intervals: OpenInterval[]): string[] {
  if (intervals.length === 0) return ['Closed'];
  return [...intervals]
    .sort((first, second) => first.openMinute - second.openMinute)
    .map(formatInterval);
}
