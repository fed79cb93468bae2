import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { formatRinkLocation, formatSessionNotes } from '@fresh-sheet/domain/schedules/calendarText';
import { expandSessions } from '@fresh-sheet/domain/schedules/expandSessions';
import type { Schedule } from '@fresh-sheet/domain/schedules/schedule';
import { filterSessions } from '@fresh-sheet/domain/schedules/sessionFilters';
import { SESSION_TYPE_LABELS, type SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { addLocalDays } from '@fresh-sheet/domain/time/localDate';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { ICalCalendar, ICalEventStatus, ICalEventTransparency } from 'ical-generator';

const FEED_DAY_COUNT = 90;
/** Keeps the feed of a rink with hundreds of daily sessions under about 1 MB. */
const MAX_EVENT_COUNT = 2500;
const REFRESH_INTERVAL_SECONDS = 3600;

interface FeedOptions {
  rink: Rink;
  /** Null gives an empty calendar, so that a subscription outlasts the off-season. */
  schedule: Schedule | null;
  sessionTypes: SessionType[];
  now: number;
}

/** Times are written in UTC, so that they do not depend on the tzdata of the calendar app. */
export function buildCalendarFeed({ rink, schedule, sessionTypes, now }: FeedOptions): string {
  const today = getZonedTime(now, rink.timeZone).date;
  const range = { fromDate: addLocalDays(today, -1), toDate: addLocalDays(today, FEED_DAY_COUNT) };
  const sessions = filterSessions(schedule?.sessions ?? [], { sessionTypes });
  const occurrences = expandSessions(sessions, rink.timeZone, range).slice(0, MAX_EVENT_COUNT);

  const calendar = new ICalCalendar({
    name: joinDetails(rink.name, ...sessionTypes.map((type) => SESSION_TYPE_LABELS[type]))
      // ical-generator escapes event fields, but writes the calendar's name as it is.
      .replace(/\s+/g, ' '),
    prodId: { company: 'Fresh Sheet', product: 'Schedule' },
    ttl: REFRESH_INTERVAL_SECONDS,
  });
  for (const occurrence of occurrences) {
    const { title } = occurrence.session;
    calendar.createEvent({
      id: `${rink.id}_${occurrence.key}@freshsheet`,
      stamp: new Date(schedule?.updatedAt ?? now),
      start: new Date(occurrence.startsAt),
      end: new Date(occurrence.endsAt),
      // Some calendar apps ignore STATUS in a subscription.
      summary: occurrence.isCancelled ? `Cancelled: ${title}` : title,
      status: occurrence.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      description: formatSessionNotes(occurrence) || null,
      location: formatRinkLocation(rink),
      transparency: ICalEventTransparency.TRANSPARENT,
    });
  }
  return calendar.toString();
}
