import { countMinutesUntil } from '../time/clockSpan';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time/durations';
import type { Weekday } from '../time/localDate';
import type { OpenInterval, WeeklyHours } from './hours';
import { buildRegularHours } from './hours';

export const DAY_MODES = ['open', 'allDay', 'closed'] as const;
export type DayMode = (typeof DAY_MODES)[number];

/** The intervals that a day starts with when it is switched to a mode. */
export const DAY_MODE_INTERVALS: Record<DayMode, OpenInterval[]> = {
  open: [{ openMinute: 9 * MINUTES_PER_HOUR, closeMinute: 21 * MINUTES_PER_HOUR }],
  allDay: [{ openMinute: 0, closeMinute: MINUTES_PER_DAY }],
  closed: [],
};

export const DEFAULT_HOURS: WeeklyHours = buildRegularHours(DAY_MODE_INTERVALS.open);

export function getDayMode([first, second]: OpenInterval[]): DayMode {
  if (!first) return 'closed';
  const isAllDay = !second && first.openMinute === 0 && first.closeMinute === MINUTES_PER_DAY;
  return isAllDay ? 'allDay' : 'open';
}

/** A closing time at or before `openMinute` falls on the next day. */
export function buildInterval(openMinute: number, closeMinute: number): OpenInterval {
  return { openMinute, closeMinute: openMinute + countMinutesUntil(openMinute, closeMinute) };
}

/** Adds a one-hour interval that opens an hour after the last one closes, or at 23:00 at most. */
export function appendInterval(intervals: OpenInterval[]): OpenInterval[] {
  const lastCloseMinute = intervals.at(-1)?.closeMinute ?? 0;
  const openMinute = Math.min(
    lastCloseMinute + MINUTES_PER_HOUR,
    MINUTES_PER_DAY - MINUTES_PER_HOUR,
  );
  return [...intervals, { openMinute, closeMinute: openMinute + MINUTES_PER_HOUR }];
}

export function copyDayHours(hours: WeeklyHours, source: Weekday, targets: Weekday[]): WeeklyHours {
  return { ...hours, ...Object.fromEntries(targets.map((target) => [target, hours[source]])) };
}

export function hasOverlappingIntervals(intervals: OpenInterval[]): boolean {
  return intervals.some((first, index) =>
    intervals
      .slice(index + 1)
      .some(
        (second) => first.openMinute < second.closeMinute && second.openMinute < first.closeMinute,
      ),
  );
}
