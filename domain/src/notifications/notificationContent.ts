import { buildAppPath } from '../links/appPaths';
import type { Report } from '../reports/report';
import { RATING_LABELS, SUB_STATUS_LABELS } from '../reports/reportLabels';
import type { Stars } from '../reviews/review';
import type { Rink } from '../rinks/rink';
import { SURFACE_NOUNS } from '../rinks/rinkLabels';
import type { ScheduleChange } from '../schedules/scheduleChange';
import { formatCount } from '../text/countFormat';
import { joinDetails } from '../text/joinDetails';
import type { LocalDate } from '../time/localDate';
import { formatClockTime, formatLocalDate } from '../time/timeFormat';
import type { InboxEntry } from './notification';
import type { ReminderPlan } from './reminders';

export type NotificationContent = Pick<InboxEntry, 'kind' | 'title' | 'body' | 'path'>;

type NamedRink = Pick<Rink, 'id' | 'name'>;

/** Leaves out the skater's name and note, because a push cannot be hidden or deleted later. */
export function buildReportContent(
  rink: NamedRink & Pick<Rink, 'surface'>,
  { rating, subStatus, isOfficial }: Pick<Report, 'rating' | 'subStatus' | 'isOfficial'>,
): NotificationContent {
  const condition = subStatus.includes('closed')
    ? SUB_STATUS_LABELS.closed
    : joinDetails(RATING_LABELS[rating], ...subStatus.map((status) => SUB_STATUS_LABELS[status]));
  return {
    kind: 'ice_report',
    title: rink.name,
    body: `${isOfficial ? 'Official' : 'New'} ${SURFACE_NOUNS[rink.surface]} report: ${condition}`,
    path: buildAppPath('reports', rink.id),
  };
}

function buildSchedulePath(rinkId: string, date: LocalDate | null): string {
  const path = buildAppPath('schedule', rinkId);
  return date ? `${path}?date=${date}` : path;
}

/** Describes the latest of `changeCount` changes. */
export function buildScheduleChangeContent(
  rink: NamedRink,
  { summary, date }: Pick<ScheduleChange, 'summary' | 'date'>,
  changeCount: number,
): NotificationContent {
  return {
    kind: 'schedule_change',
    title: rink.name,
    body: changeCount > 1 ? `${changeCount} schedule changes. ${summary}` : summary,
    path: buildSchedulePath(rink.id, date),
  };
}

/** Names the weekday, because "tomorrow" is wrong when the entry is read a day later. */
export function buildReminderContent(
  rink: NamedRink,
  [{ session, date, startMinute }, ...laterOccurrences]: ReminderPlan['occurrences'],
): NotificationContent {
  const start = `${formatLocalDate(date, 'EEEE')} at ${formatClockTime(startMinute)}`;
  const laterCount = laterOccurrences.length;
  const suffix = laterCount > 0 ? `, then ${formatCount(laterCount, 'more session')}` : '';
  return {
    kind: 'event_reminder',
    title: rink.name,
    body: `Coming up: ${session.title} on ${start}${suffix}.`,
    path: buildSchedulePath(rink.id, date),
  };
}

export function buildReviewContent(rink: NamedRink, stars: Stars): NotificationContent {
  return {
    kind: 'manager_review',
    title: rink.name,
    body: `Your rink has a new ${stars}-star review.`,
    path: `${buildAppPath('managerDashboard', rink.id)}?tab=reviews`,
  };
}

export function buildFavoriteContent(rink: NamedRink): NotificationContent {
  return {
    kind: 'manager_favorite',
    title: rink.name,
    body: 'A skater added your rink to their favorites.',
    path: buildAppPath('managerDashboard', rink.id),
  };
}
