// The only module that applies zone rules. They are bundled because phones and servers lag behind
// tzdata: British Columbia, Alberta, Manitoba and the Northwest Territories changed in 2026.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from './durations';
import { getUtcDate, getUtcMidnight, getWeekday, type LocalDate, type Weekday } from './localDate';

export interface ZonedTime {
  date: LocalDate;
  weekday: Weekday;
  minuteOfDay: number;
}

export const timeZoneSchema = z
  .string()
  .regex(/^(UTC|[A-Za-z]+\/[\w/+-]{1,50})$/, { error: 'Choose a time zone.', abort: true })
  .refine((timeZone) => moment.tz.zone(timeZone) !== null, 'Choose a time zone.');

function getZoneRules(timeZone: string): moment.MomentZone {
  const zoneRules = moment.tz.zone(timeZone);
  if (!zoneRules) throw new Error(`timeZone "${timeZone}" not found in the bundled tzdata`);
  return zoneRules;
}

/** Returns the minutes that `timeZone` is ahead of UTC at `instant`: -300 for Toronto in winter. */
export function getUtcOffsetMinutes(instant: number, timeZone: string): number {
  return -getZoneRules(timeZone).utcOffset(instant);
}

/** Returns what a wall clock in `timeZone` shows at `instant`. */
export function getZonedTime(instant: number, timeZone: string): ZonedTime {
  const wallClockMs = instant + getUtcOffsetMinutes(instant, timeZone) * MINUTE_MS;
  const date = getUtcDate(wallClockMs);
  return {
    date,
    weekday: getWeekday(date),
    minuteOfDay: Math.floor((wallClockMs % DAY_MS) / MINUTE_MS),
  };
}

/**
 * Returns the instant at which a wall clock in `timeZone` shows `date` and `minuteOfDay`. A time
 * skipped by a clock change moves forward; a repeated time resolves to its first occurrence.
 */
export function getInstant(date: LocalDate, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = getUtcMidnight(date) + minuteOfDay * MINUTE_MS;
  return wallClockMs + getZoneRules(timeZone).parse(wallClockMs) * MINUTE_MS;
}
