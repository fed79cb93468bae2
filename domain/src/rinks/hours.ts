import { z } from 'zod';
import { MINUTES_PER_DAY } from '../time/durations';
import { minuteOfDaySchema, weekdaySchema } from '../time/localDate';

export const MAX_INTERVALS_PER_DAY = 6;

/** Minutes after the day's midnight. A `closeMinute` above 1440 closes on the next day. */
const openIntervalSchema = z
  .object({ openMinute: minuteOfDaySchema, closeMinute: z.number().int() })
  .refine(
    ({ openMinute, closeMinute }) =>
      closeMinute > openMinute && closeMinute <= openMinute + MINUTES_PER_DAY,
    'Closing time must be within 24 hours after opening time.',
  );
export type OpenInterval = z.infer<typeof openIntervalSchema>;

/** Opening hours in rink time. A weekday with no intervals is closed. */
export const weeklyHoursSchema = z.record(
  weekdaySchema,
  z.array(openIntervalSchema).max(MAX_INTERVALS_PER_DAY),
);
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

/** Returns hours with one set of intervals from Monday to Friday and another on the weekend. */
export function buildRegularHours(weekday: OpenInterval[], weekend = weekday): WeeklyHours {
  return {
    mon: weekday,
    tue: weekday,
    wed: weekday,
    thu: weekday,
    fri: weekday,
    sat: weekend,
    sun: weekend,
  };
}
