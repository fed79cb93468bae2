import { MINUTES_PER_DAY } from './durations';

/** Returns the minutes from `startMinute` until a clock next shows `endMinute`: 1 to 1440. */
export function countMinutesUntil(startMinute: number, endMinute: number): number {
  return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY;
}
