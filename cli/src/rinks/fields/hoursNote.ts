import { MINUTES_PER_HOUR } from '@fresh-sheet/domain/time/durations';
import { formatClockTime, WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';

const MAX_TEXT_LENGTH = 500;

/** "We" before a verb is the pronoun. */
const WEEKDAY_CODE = /\b(Mo|Tu|Th|Fr|Sa|Su|We(?! (?!off|closed)[a-z]))\b/g;
const TIME_RANGE = /\b(\d\d:\d\d|dawn|sunrise) ?- ?(\d\d:\d\d|dusk|sunset)\b(?! ?[ap]\.?m)/gi;

function formatWeekdayCode(code: string): string {
  return Object.values(WEEKDAY_LABELS).find(({ short }) => short.startsWith(code))?.short ?? code;
}

function formatTime(text: string): string {
  const [hour, minute] = text.split(':');
  return minute ? formatClockTime(Number(hour) * MINUTES_PER_HOUR + Number(minute)) : text;
}

/** Rewrites OpenStreetMap's "Fr 11:00-20:30; Su off" as "Fri 11:00 AM–8:30 PM; Sun closed". */
export function formatHoursNote(text: string): string | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const note = text
    .replaceAll('"', '')
    .replaceAll(' ||', ';')
    .replace(WEEKDAY_CODE, formatWeekdayCode)
    .replace(TIME_RANGE, (_, start, end) => `${formatTime(start)}–${formatTime(end)}`)
    .replace(/,(?=\S)/g, ', ')
    .replace(/\boff(?=;|$)/g, 'closed')
    .replace(/\bPH\b/g, 'holidays')
    .trim();
  return note || null;
}
