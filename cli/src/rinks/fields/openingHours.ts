import { type OpenInterval, weeklyHoursSchema } from '@fresh-sheet/domain/rinks/hours';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from '@fresh-sheet/domain/time/durations';
import { WEEKDAYS } from '@fresh-sheet/domain/time/localDate';
import OpeningHours from 'opening_hours';
import { formatHoursNote } from './hoursNote';

/** Weeks without a holiday or a clock change. The library works in the host's time zone. */
const WINTER_MONDAY = new Date(2027, 0, 25);
const SUMMER_MONDAY = new Date(2027, 6, 12);

/** The library needs a country to parse "PH". The choice cannot affect the two weeks above. */
const HOLIDAY_LOCATION = { lat: 0, lon: 0, address: { country_code: 'us', state: '' } };

/** Without am/pm or a 24-hour time, the library reads "9-5" as closing at 5 in the morning. */
const UNAMBIGUOUS_TIME = /\d ?[ap]\.?m|[-–] ?\d\d:\d\d|24\/7/i;
/** The library reads "1-3pm" as opening at 1 in the morning. */
const SHARED_MERIDIEM = /\d ?(-|–|to) ?[\d:]+ ?p\.?m/i;
const SOLAR_TIME = /sunrise|sunset|dawn|dusk/i;

function hasClockTimes(text: string): boolean {
  return UNAMBIGUOUS_TIME.test(text) && !SHARED_MERIDIEM.test(text) && !SOLAR_TIME.test(text);
}

function listDayIntervals(rules: OpeningHours, midnight: number): OpenInterval[] {
  return rules
    .getOpenIntervals(new Date(midnight - DAY_MS), new Date(midnight + 2 * DAY_MS))
    .flatMap(([start, end, isUncertain]) => {
      const openMinute = (start.getTime() - midnight) / MINUTE_MS;
      const closeMinute = (end.getTime() - midnight) / MINUTE_MS;
      if (isUncertain || closeMinute <= 0 || openMinute >= MINUTES_PER_DAY) return [];
      if (closeMinute - openMinute > MINUTES_PER_DAY) {
        return {
          openMinute: Math.max(openMinute, 0),
          closeMinute: Math.min(closeMinute, MINUTES_PER_DAY),
        };
      }
      // An interval that runs past midnight belongs to the day on which it opens.
      return openMinute >= 0 ? { openMinute, closeMinute } : [];
    });
}

function listWeekIntervals(rules: OpeningHours, monday: Date): OpenInterval[][] {
  return WEEKDAYS.map((_, dayIndex) =>
    listDayIntervals(rules, monday.getTime() + dayIndex * DAY_MS),
  );
}

/** Returns null for seasonal hours, which would otherwise show "Open now" in July. */
function getWeeklyHours(rules: OpeningHours): Rink['hours'] {
  const week = listWeekIntervals(rules, WINTER_MONDAY);
  const isSeasonal =
    JSON.stringify(week) !== JSON.stringify(listWeekIntervals(rules, SUMMER_MONDAY));
  if (isSeasonal || week.flat().length === 0) return null;
  const hours = Object.fromEntries(WEEKDAYS.map((weekday, dayIndex) => [weekday, week[dayIndex]]));
  return weeklyHoursSchema.safeParse(hours).data ?? null;
}

/** Keeps a seasonal rink's hours as a note only, since the dates of its season are unknown. */
export function parseSeasonalHours(text = ''): Pick<Rink, 'hours' | 'hoursNote'> {
  const note = formatHoursNote(text);
  return { hours: null, hoursNote: note && `In season: ${note}` };
}

/**
 * Parses OpenStreetMap's opening_hours syntax and near misses such as "Mon-Fri 9am-5pm". Text that
 * a weekly table cannot fully express is kept as the note.
 */
export function parseOpeningHours(text = ''): Pick<Rink, 'hours' | 'hoursNote'> {
  const note = formatHoursNote(text);
  if (!note || !hasClockTimes(text)) return { hours: null, hoursNote: note };

  try {
    const rules = new OpeningHours(text, HOLIDAY_LOCATION);
    const hours = getWeeklyHours(rules);
    const isComplete = hours !== null && rules.isWeekStable() && !text.includes('"');
    return { hours, hoursNote: isComplete ? null : note };
  } catch {
    // The library throws on text that is not in its syntax.
    return { hours: null, hoursNote: note };
  }
}
