import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import type { SessionDetails } from '@fresh-sheet/domain/schedules/session';
import { formatSessionDays, formatTimeRange } from '@fresh-sheet/domain/schedules/sessionFormat';
import { formatClockTime, formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import type { Announcement } from './scheduleEdit';

/** Returns "Stick & puck (Tuesdays, 7:00 – 8:00 PM)". */
export function describeSession(details: SessionDetails): string {
  return `${details.title} (${formatSessionDays(details)}, ${formatTimeRange(details)})`;
}

/** Returns "Open skate on Sat, Jan 9 at 1:00 PM". */
export function describeOccurrence({ session, date, startMinute }: Occurrence): string {
  return `${session.title} on ${formatLocalDate(date)} at ${formatClockTime(startMinute)}`;
}

function appendReason(clause: string, reason: string | null): string {
  return reason ? `${clause}: ${reason}` : `${clause}.`;
}

export function announceChange(clause: string, reason: string | null = null): Announcement {
  return { summary: appendReason(clause, reason), isCancellation: false };
}

export function announceCancellation(clause: string, reason: string | null = null): Announcement {
  return { summary: appendReason(clause, reason), isCancellation: true };
}
