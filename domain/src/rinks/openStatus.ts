import { MINUTES_PER_DAY } from '../time/durations';
import { WEEKDAYS, type Weekday } from '../time/localDate';
import { formatClockTime, WEEKDAY_LABELS } from '../time/timeFormat';
import type { ZonedTime } from '../time/zonedTime';
import type { OpenInterval, WeeklyHours } from './hours';

export interface OpenStatus {
  isOpen: boolean;
  /** Text that follows "Open" or "Closed", such as "until 10:00 PM". Empty if it never opens. */
  detail: string;
}

/** Yesterday, today and the next seven days. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

function shiftWeekday(weekday: Weekday, dayOffset: number): Weekday {
  return WEEKDAYS.at((WEEKDAYS.indexOf(weekday) + dayOffset) % WEEKDAYS.length) ?? weekday;
}

export type OpenTest = (hours: WeeklyHours) => boolean;

/** Returns a function that tells whether a rink is open at one local time, for use on many rinks. */
export function createOpenTest({ weekday, minuteOfDay }: ZonedTime): OpenTest {
  const previousWeekday = shiftWeekday(weekday, -1);

  function isOpenSinceToday({ openMinute, closeMinute }: OpenInterval): boolean {
    return openMinute <= minuteOfDay && minuteOfDay < closeMinute;
  }

  function isOpenSinceYesterday({ closeMinute }: OpenInterval): boolean {
    return minuteOfDay + MINUTES_PER_DAY < closeMinute;
  }

  return (hours) =>
    hours[weekday].some(isOpenSinceToday) || hours[previousWeekday].some(isOpenSinceYesterday);
}

/** Returns the intervals around `today` in minutes after its midnight, sorted and merged. */
function listMergedIntervals(hours: WeeklyHours, today: Weekday): OpenInterval[] {
  const intervals = DAY_OFFSETS.flatMap((dayOffset) =>
    hours[shiftWeekday(today, dayOffset)].map(({ openMinute, closeMinute }) => ({
      openMinute: openMinute + dayOffset * MINUTES_PER_DAY,
      closeMinute: closeMinute + dayOffset * MINUTES_PER_DAY,
    })),
  ).sort((first, second) => first.openMinute - second.openMinute);

  const mergedIntervals: OpenInterval[] = [];
  for (const interval of intervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.openMinute <= previous.closeMinute) {
      previous.closeMinute = Math.max(previous.closeMinute, interval.closeMinute);
    } else {
      mergedIntervals.push(interval);
    }
  }
  return mergedIntervals;
}

export function getOpenStatus(hours: WeeklyHours, rinkTime: ZonedTime): OpenStatus {
  const { weekday, minuteOfDay } = rinkTime;
  const interval = listMergedIntervals(hours, weekday).find(
    ({ closeMinute }) => closeMinute > minuteOfDay,
  );
  if (!interval) return { isOpen: false, detail: '' };

  if (interval.openMinute > minuteOfDay) {
    const dayOffset = Math.floor(interval.openMinute / MINUTES_PER_DAY);
    const dayLabel = WEEKDAY_LABELS[shiftWeekday(weekday, dayOffset)].short;
    const openingTime = formatClockTime(interval.openMinute);
    const detail = dayOffset === 0 ? `until ${openingTime}` : `until ${dayLabel} ${openingTime}`;
    return { isOpen: false, detail };
  }
  if (interval.closeMinute - minuteOfDay >= MINUTES_PER_DAY) {
    return { isOpen: true, detail: '24 hours' };
  }
  return { isOpen: true, detail: `until ${formatClockTime(interval.closeMinute)}` };
}
