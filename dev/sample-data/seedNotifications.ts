import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';
import {
  buildFavoriteContent,
  buildReminderContent,
  buildReportContent,
  buildReviewContent,
  buildScheduleChangeContent,
  type NotificationContent,
} from '@fresh-sheet/domain/notifications/notificationContent';
import { buildReminderWindow } from '@fresh-sheet/domain/notifications/reminders';
import { reportSchema } from '@fresh-sheet/domain/reports/report';
import { reviewSchema } from '@fresh-sheet/domain/reviews/review';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { scheduleSchema } from '@fresh-sheet/domain/schedules/schedule';
import { listNextOccurrences } from '@fresh-sheet/domain/schedules/upcomingOccurrences';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { readDocument, readDocuments } from '@fresh-sheet/functions/core/documents';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { describeOccurrence } from '@fresh-sheet/functions/schedules/announcements';
import { queryVisibleContent } from '@fresh-sheet/functions/summaries/visibleContent';
import type { Firestore } from 'firebase-admin/firestore';
import type { Sample } from './sample';

const UNREAD_MAX_AGE_MS = HOUR_MS;
const REPORT_COUNT = 4;
const REVIEW_COUNT = 3;
const SCANNED_OCCURRENCE_COUNT = 20;

type SampleEntry = NotificationContent & Pick<InboxEntry, 'actorId' | 'createdAt'>;

function buildEntry(
  content: NotificationContent,
  createdAt: number,
  actorId: string | null = null,
): SampleEntry {
  return { ...content, createdAt, actorId };
}

async function listReportEntries(db: Firestore, rink: Rink): Promise<SampleEntry[]> {
  const query = queryVisibleContent(db, COLLECTIONS.reports, rink.id).orderBy('observedAt', 'desc');
  const reports = await readDocuments(query.limit(REPORT_COUNT), reportSchema);
  return reports.map((report) =>
    buildEntry(buildReportContent(rink, report), report.createdAt, report.userId),
  );
}

async function listScheduleEntries(db: Firestore, rink: Rink, now: number): Promise<SampleEntry[]> {
  const reference = db.collection(COLLECTIONS.schedules).doc(rink.id);
  const sessions = (await readDocument(reference, scheduleSchema))?.sessions ?? [];
  const entries: SampleEntry[] = [];

  const cancelled = listNextOccurrences(
    sessions,
    rink.timeZone,
    now,
    SCANNED_OCCURRENCE_COUNT,
  ).find(({ isCancelled, reason }) => isCancelled && reason);
  if (cancelled) {
    const summary = `${describeOccurrence(cancelled)} is cancelled: ${cancelled.reason}`;
    const content = buildScheduleChangeContent(rink, { summary, date: cancelled.date }, 1);
    entries.push(buildEntry(content, now - 8 * MINUTE_MS));
  }

  const remindedAt = now - 5 * HOUR_MS;
  const { occurrences } = buildReminderWindow(sessions, rink.timeZone, remindedAt);
  const [firstDue, ...laterDue] = occurrences.filter(
    ({ startsAt }) => startsAt <= remindedAt + DAY_MS,
  );
  if (firstDue) {
    entries.push(buildEntry(buildReminderContent(rink, [firstDue, ...laterDue]), remindedAt));
  }
  return entries;
}

async function listManagerEntries(db: Firestore, rink: Rink, now: number): Promise<SampleEntry[]> {
  const query = queryVisibleContent(db, COLLECTIONS.reviews, rink.id).orderBy('createdAt', 'desc');
  const reviews = await readDocuments(query.limit(REVIEW_COUNT), reviewSchema);
  return [
    buildEntry(buildFavoriteContent(rink), now - 35 * MINUTE_MS),
    buildEntry(buildFavoriteContent(rink), now - DAY_MS),
    ...reviews.map(({ stars, createdAt, userId }) =>
      buildEntry(buildReviewContent(rink, stars), createdAt, userId),
    ),
  ];
}

/** Derives inbox entries from the seeded reports, reviews and schedules, so that they agree. */
export async function seedNotifications(
  { db }: ServerContext,
  { users, rinks }: Sample,
  now: number,
): Promise<void> {
  const arenaReports = await listReportEntries(db, rinks.managed);
  const parkReports = await listReportEntries(db, rinks.outdoor);
  const arenaSchedule = await listScheduleEntries(db, rinks.managed, now);
  const approval = buildEntry(
    {
      kind: 'request_decision',
      title: rinks.sparse.name,
      body: 'The rink you added is on the map. Thank you!',
      path: buildAppPath('rink', rinks.sparse.id),
    },
    now - 5 * DAY_MS,
  );
  const entriesByUserId = {
    [users.skater.id]: [...arenaReports, ...parkReports, ...arenaSchedule, approval],
    [users.goalie.id]: arenaReports,
    [users.captain.id]: arenaReports,
    [users.manager.id]: await listManagerEntries(db, rinks.managed, now),
  };

  const batch = db.batch();
  for (const [userId, entries] of Object.entries(entriesByUserId)) {
    for (const [index, entry] of entries.filter(({ actorId }) => actorId !== userId).entries()) {
      const id = `sample-notification-${userId}-${index}`;
      const isRead = now - entry.createdAt > UNREAD_MAX_AGE_MS;
      const inboxEntry: InboxEntry = { ...entry, id, userId, isRead, pushedAt: entry.createdAt };
      batch.set(db.collection(COLLECTIONS.notifications).doc(id), inboxEntry);
    }
  }
  await batch.commit();
}
