import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildReportContent } from '@fresh-sheet/domain/notifications/notificationContent';
import { AGING_MAX_AGE_MS, getReportFreshness } from '@fresh-sheet/domain/reports/freshness';
import { reportSchema } from '@fresh-sheet/domain/reports/report';
import type { ServerContext } from '../core/serverContext';
import { readActiveRink } from '../rinks/activeRinks';
import { deleteSourceNotifications } from './deleteNotificationData';
import { iterateFollowers } from './followers';
import { sendNotifications } from './sendNotifications';

/** Tells a rink's followers about a new report, unless it is stale, hidden or deleted by now. */
export async function notifyReport(context: ServerContext, reportId: string): Promise<void> {
  const { db, clock } = context;
  const reference = db.collection(COLLECTIONS.reports).doc(reportId);
  const { data: report } = reportSchema.safeParse((await reference.get()).data());
  if (report?.status !== 'visible') return;
  if (getReportFreshness(report.observedAt, clock.now()) === 'stale') return;
  const rink = await readActiveRink(db, report.rinkId);
  if (!rink) return;

  const source = { kind: 'report', id: report.id } as const;
  for await (const followers of iterateFollowers(db, rink.id)) {
    const userIds = followers.map(({ userId }) => userId);
    await sendNotifications(context, userIds, {
      ...buildReportContent(rink, report),
      key: report.id,
      actorId: report.userId,
      source,
      collapseKey: rink.id,
      pushExpiresAt: report.observedAt + AGING_MAX_AGE_MS,
    });
    // A removal in the meantime deleted only the entries that existed at that time.
    const isRemoved = (await reference.get()).get('status') !== 'visible';
    if (isRemoved) return deleteSourceNotifications(db, source);
  }
}
