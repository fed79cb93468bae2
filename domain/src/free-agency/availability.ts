import { z } from 'zod';
import { MINUTES_PER_HOUR } from '../time/durations';
import { WEEKDAYS, type Weekday, weekdaySchema } from '../time/localDate';
import { WEEKDAY_LABELS } from '../time/timeFormat';

const AFTERNOON_START_MINUTE = 12 * MINUTES_PER_HOUR;
const EVENING_START_MINUTE = 17 * MINUTES_PER_HOUR;

export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export const DAY_PART_LABELS: Record<DayPart, string> = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
};

const DAY_LIST_NAMES: Record<string, string> = {
  'Mon, Tue, Wed, Thu, Fri, Sat, Sun': 'Any day',
  'Mon, Tue, Wed, Thu, Fri': 'Weekdays',
  'Sat, Sun': 'Weekends',
};

export type Availability = Record<Weekday, DayPart[]>;

export const NO_AVAILABILITY: Availability = {
  mon: [],
  tue: [],
  wed: [],
  thu: [],
  fri: [],
  sat: [],
  sun: [],
};

function listAvailableWeekdays(availability: Availability): Weekday[] {
  return WEEKDAYS.filter((weekday) => availability[weekday].length > 0);
}

export const availabilitySchema = z
  .record(weekdaySchema, z.array(z.enum(DAY_PARTS)).max(DAY_PARTS.length))
  .refine(
    (availability) => listAvailableWeekdays(availability).length > 0,
    'Choose at least one time when you can play.',
  );

export function getDayPart(minuteOfDay: number): DayPart {
  if (minuteOfDay < AFTERNOON_START_MINUTE) return 'morning';
  return minuteOfDay < EVENING_START_MINUTE ? 'afternoon' : 'evening';
}

/** Each of `dayParts` on each of `weekdays`. */
export interface SlotRange {
  weekdays: readonly Weekday[];
  dayParts: readonly DayPart[];
}

export function includesSlotRange(
  availability: Availability,
  { weekdays, dayParts }: SlotRange,
): boolean {
  return weekdays.every((weekday) =>
    dayParts.every((dayPart) => availability[weekday].includes(dayPart)),
  );
}

/** Removes `range` when `availability` includes all of it, and adds it otherwise. */
export function toggleSlotRange(availability: Availability, range: SlotRange): Availability {
  const isAdding = !includesSlotRange(availability, range);
  const toggledAvailability = { ...availability };
  for (const weekday of range.weekdays) {
    toggledAvailability[weekday] = DAY_PARTS.filter((dayPart) =>
      range.dayParts.includes(dayPart) ? isAdding : availability[weekday].includes(dayPart),
    );
  }
  return toggledAvailability;
}

/** Names the days, and the time of day when there is only one: "Tue, Thu · evenings". */
export function formatAvailability(availability: Availability): string {
  const dayList = listAvailableWeekdays(availability)
    .map((weekday) => WEEKDAY_LABELS[weekday].short)
    .join(', ');
  const daysText = DAY_LIST_NAMES[dayList] ?? dayList;
  const dayParts = [...new Set(Object.values(availability).flat())];
  return dayParts.length === 1 ? `${daysText} · ${dayParts[0]}s` : daysText;
}
