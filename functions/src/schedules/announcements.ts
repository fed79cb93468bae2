import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import type { SessionDetails } from '@fresh-sheet/domain/schedules/session';
import { formatSessionDays, formatTimeRange } from '@fresh-sheet/domain/schedules/sessionFormat';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { formatClockTime, formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import type { Announcement } from './scheduleEdit';

interface AnnouncementOptions {
  reason?: string | null;
  date?: LocalDate | null;
}

/** Returns "Stick & puck (Tuesdays, 7:00 – 8:00 PM)". */
export function describeSession(details: SessionDetails): string {
  return `${details.title} (${formatSessionDays(details)}, ${formatTimeRange(details)})`;
}

/** Returns "Open skate on Sat, Jan 9 at 1:00 PM". */
export function describeOccurrence({ session, date, startMinute }: Occurrence): string {
  return `${session.title} on ${formatLocalDate(date)} at ${formatClockTime(startMinute)}`;
}

export function announceChange(
  clause: string,
  { reason, date = null }: AnnouncementOptions = {},
): Announcement {
  return { summary: reason ? `${clause}: ${reason}` : `${clause}.`, isCancellation: false, date };
}

export function announceCancellation(clause: string, options?: AnnouncementOptions): Announcement {
  return { ...announceChange(clause, options), isCancellation: true };
}
