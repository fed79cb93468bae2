import { DAY_PART_LABELS, getDayPart } from '../free-agency/availability';
import { joinDetails } from '../text/joinDetails';
import type { LocalDate } from '../time/localDate';
import { formatLocalDate } from '../time/timeFormat';
import { expandSessions, type Occurrence } from './expandSessions';
import type { Session } from './session';
import type { SessionRink } from './sessionRink';
import { findOccurrenceAfter, isOnNow, listUpcomingOccurrences } from './upcomingOccurrences';

const ON_NOW_TITLE = 'On now';
const TODAY_TITLES = { morning: 'This morning', afternoon: 'This afternoon', evening: 'Tonight' };

export interface RinkSessions {
  rink: SessionRink;
  sessions: readonly Session[];
}

export interface RinkEvent {
  rink: SessionRink;
  occurrence: Occurrence;
}

export interface EventSection {
  title: string;
  events: RinkEvent[];
  /** Shown in place of `events` when there are none. */
  emptyText?: string;
}

export interface EventDay {
  date: LocalDate;
  today: LocalDate;
  now: number;
}

function compareStarts(first: RinkEvent, second: RinkEvent): number {
  return first.occurrence.startsAt - second.occurrence.startsAt;
}

/**
 * Returns the events of one rink-local date that have not ended, earliest first and otherwise in
 * the order of `schedules`. Today also holds what is left of the night before.
 */
export function listDayEvents(
  schedules: readonly RinkSessions[],
  { date, today, now }: EventDay,
): RinkEvent[] {
  function listOccurrences({ rink, sessions }: RinkSessions): Occurrence[] {
    if (date === today) return listUpcomingOccurrences(sessions, rink.timeZone, now, date);
    return expandSessions(sessions, rink.timeZone, { fromDate: date, toDate: date });
  }

  return schedules
    .flatMap((schedule) =>
      listOccurrences(schedule).map((occurrence) => ({ rink: schedule.rink, occurrence })),
    )
    .sort(compareStarts);
}

/** Returns the earliest event after `afterDate` that is not cancelled. */
export function findEventAfter(
  schedules: readonly RinkSessions[],
  afterDate: LocalDate,
): RinkEvent | null {
  const firstEvents = schedules.flatMap(({ rink, sessions }) => {
    const occurrence = findOccurrenceAfter(sessions, rink.timeZone, afterDate);
    return occurrence ? [{ rink, occurrence }] : [];
  });
  return firstEvents.sort(compareStarts)[0] ?? null;
}

/** Returns the first of today's sorted `events` that is still to start and not cancelled. */
export function findUpNextEvent(
  events: readonly RinkEvent[],
  { date, today, now }: EventDay,
): RinkEvent | null {
  if (date !== today) return null;
  return (
    events.find(({ occurrence }) => !occurrence.isCancelled && occurrence.startsAt > now) ?? null
  );
}

function getSectionTitle(occurrence: Occurrence, { date, today, now }: EventDay): string {
  if (isOnNow(occurrence, now)) return ON_NOW_TITLE;
  const dayPart = getDayPart(occurrence.startMinute);
  return date === today ? TODAY_TITLES[dayPart] : DAY_PART_LABELS[dayPart];
}

/** Groups one day's sorted `events` into those on now, then by part of the day. */
export function groupEvents(events: readonly RinkEvent[], day: EventDay): EventSection[] {
  const eventsByTitle = new Map<string, RinkEvent[]>([[ON_NOW_TITLE, []]]);
  for (const event of events) {
    const title = getSectionTitle(event.occurrence, day);
    const sectionEvents = eventsByTitle.get(title) ?? [];
    sectionEvents.push(event);
    eventsByTitle.set(title, sectionEvents);
  }
  const dateText = day.date !== day.today && formatLocalDate(day.date);
  return [...eventsByTitle]
    .map(([title, sectionEvents]) => ({
      title: joinDetails(dateText, title),
      events: sectionEvents,
    }))
    .filter((section) => section.events.length > 0);
}
