import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { deleteReportContract } from '@fresh-sheet/domain/reports/reportContracts';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { revokeRewards } from '../rewards/contributionRewards';

/** Succeeds when the report is already gone, so that a retry after a lost reply is harmless. */
export async function deleteReport(
  { db }: ServerContext,
  user: User,
  { reportId }: CallableRequest<typeof deleteReportContract>,
): Promise<null> {
  await db.runTransaction(async (transaction) => {
    const report = await transaction.get(db.collection(COLLECTIONS.reports).doc(reportId));
    if (!report.exists) return;
    if (report.get('userId') !== user.id) {
      throw new RefusalError('content_not_found', `reportId "${reportId}" has another author`);
    }
    transaction.delete(report.ref);
    revokeRewards(db, transaction, user.id, 'report');
  });
  return null;
}
