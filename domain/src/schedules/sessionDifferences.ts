import { formatLocalDate } from '../time/timeFormat';
import { formatAgeRange } from './ageRange';
import type { Session } from './session';
import { formatSessionDays, formatTimeRange } from './sessionFormat';
import { SESSION_TYPE_LABELS } from './sessionType';

const FIELD_FORMATTERS: Record<string, (session: Session) => string | null> = {
  Title: ({ title }) => title,
  Type: ({ type }) => SESSION_TYPE_LABELS[type],
  Days: formatSessionDays,
  Time: formatTimeRange,
  'Start date': ({ repeatWeekly, date }) => (repeatWeekly ? formatLocalDate(date, 'MMM d') : null),
  'End date': ({ endDate }) => endDate && formatLocalDate(endDate, 'MMM d'),
  Sheet: ({ sheetName }) => sheetName,
  Ages: formatAgeRange,
  Price: ({ priceNote }) => priceNote,
};

/** Returns one line for each detail that differs, such as "Price: $4 → $5". */
export function listSessionDifferences(before: Session, after: Session): string[] {
  return Object.entries(FIELD_FORMATTERS)
    .filter(([, formatField]) => formatField(before) !== formatField(after))
    .map(
      ([label, formatField]) =>
        `${label}: ${formatField(before) ?? 'none'} → ${formatField(after) ?? 'none'}`,
    );
}
