import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getConditionCellId } from '@fresh-sheet/domain/reports/conditionCell';
import { rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import type { ServerContext } from '../core/serverContext';
import type { DocumentChange } from '../core/triggers';
import { writeCellEntry } from './conditionCells';
import { refreshReportSummary } from './reportSummary';

/** Corrects a rink's pin condition after the rink is hidden, restored or moved to another cell. */
export async function syncRinkCondition(
  { db, clock }: ServerContext,
  change: DocumentChange,
): Promise<void> {
  const previousRink = rinkSchema.safeParse(change.before.data()).data;
  const rink = rinkSchema.safeParse(change.after.data()).data;
  if (!previousRink || !rink) return;

  const previousCellId = getConditionCellId(previousRink);
  const hasLeftCell = previousCellId !== getConditionCellId(rink);
  if (!hasLeftCell && previousRink.status === rink.status) return;

  const summary = await db.collection(COLLECTIONS.rinkSummaries).doc(rink.id).get();
  if (!summary.get('latestReport')) return;

  if (hasLeftCell) {
    await db.runTransaction(async (transaction) =>
      writeCellEntry(db, transaction, { cellId: previousCellId, rinkId: rink.id, condition: null }),
    );
  }
  await refreshReportSummary(db, rink.id, clock.now());
}
