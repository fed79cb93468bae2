import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Condition, getReportCondition } from '@fresh-sheet/domain/reports/condition';
import { getConditionCellId } from '@fresh-sheet/domain/reports/conditionCell';
import { type DailyRating, listHistoryDates } from '@fresh-sheet/domain/reports/dailyRatings';
import { getReportFreshness } from '@fresh-sheet/domain/reports/freshness';
import { type Report, reportSchema } from '@fresh-sheet/domain/reports/report';
import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { addLocalDays, type LocalDate } from '@fresh-sheet/domain/time/localDate';
import { getInstant } from '@fresh-sheet/domain/time/zonedTime';
import { AggregateField, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { parseValidDocuments } from '../core/documents';
import { writeCellEntry } from './conditionCells';
import { queryVisibleContent } from './visibleContent';

async function readLatestReport(
  db: Firestore,
  transaction: Transaction,
  rinkId: string,
): Promise<Report | null> {
  const snapshot = await transaction.get(
    queryVisibleContent(db, COLLECTIONS.reports, rinkId).orderBy('observedAt', 'desc').limit(1),
  );
  return parseValidDocuments(snapshot.docs, reportSchema)[0] ?? null;
}

async function readDailyRating(
  db: Firestore,
  transaction: Transaction,
  rink: Rink,
  date: LocalDate,
): Promise<DailyRating> {
  const snapshot = await transaction.get(
    queryVisibleContent(db, COLLECTIONS.reports, rink.id)
      .where('observedAt', '>=', getInstant(date, 0, rink.timeZone))
      .where('observedAt', '<', getInstant(addLocalDays(date, 1), 0, rink.timeZone))
      .aggregate({
        reportCount: AggregateField.count(),
        averageRating: AggregateField.average('rating'),
      }),
  );
  return { date, ...snapshot.data() };
}

function getPinCondition(rink: Rink, latestReport: Report | null, now: number): Condition | null {
  if (rink.status !== 'active' || !latestReport) return null;
  if (getReportFreshness(latestReport.observedAt, now) === 'stale') return null;
  return getReportCondition(latestReport);
}

/**
 * Derives the report fields of a rink's summary, and its entry in `conditionCells`, from its
 * current reports. It costs nine reads however many reports the rink has had.
 */
export async function refreshReportSummary(
  db: Firestore,
  rinkId: string,
  now: number,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const rinkSnapshot = await transaction.get(db.collection(COLLECTIONS.rinks).doc(rinkId));
    const rink = rinkSchema.safeParse(rinkSnapshot.data()).data;
    if (!rink) return;

    const historyDates = listHistoryDates(now, rink.timeZone);
    const [latestReport, ...dailyRatings] = await Promise.all([
      readLatestReport(db, transaction, rinkId),
      ...historyDates.map((date) => readDailyRating(db, transaction, rink, date)),
    ]);

    transaction.set(
      db.collection(COLLECTIONS.rinkSummaries).doc(rinkId),
      { id: rinkId, latestReport, dailyRatings },
      { merge: true },
    );
    writeCellEntry(db, transaction, {
      cellId: getConditionCellId(rink),
      rinkId,
      condition: getPinCondition(rink, latestReport, now),
    });
  });
}
