import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Report } from '@fresh-sheet/domain/reports/report';
import type { submitReportContract } from '@fresh-sheet/domain/reports/reportContracts';
import { getCooldownRefusal, REPORT_COOLDOWN_MS } from '@fresh-sheet/domain/reports/reportCooldown';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import type { Transaction } from 'firebase-admin/firestore';
import { getManagerUid, requireActiveRink } from '../core/authorization';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { encodePhoto } from '../photos/encodePhoto';
import { storePhoto } from '../photos/photoStore';
import { prepareRewards } from '../rewards/contributionRewards';
import { commitSubmissionOnce } from '../submissions/submissionReceipts';

const REPORT_RATE_LIMIT: RateLimit = { name: 'reports', maxCount: 12, windowMs: HOUR_MS };

/** Reads receipts rather than reports, so that deleting a report does not lift its cooldown. */
async function checkCooldown(
  { db, clock }: ServerContext,
  transaction: Transaction,
  { userId, rinkId, observedAt }: Pick<Report, 'userId' | 'rinkId' | 'observedAt'>,
): Promise<void> {
  const receipts = await transaction.get(
    db
      .collection(COLLECTIONS.submissionReceipts)
      .where('userId', '==', userId)
      .where('rinkId', '==', rinkId)
      .where('kind', '==', 'report')
      .where('observedAt', '>', observedAt - REPORT_COOLDOWN_MS)
      .where('observedAt', '<', observedAt + REPORT_COOLDOWN_MS),
  );
  const reportTimes = receipts.docs.map((receipt) => receipt.get('observedAt'));
  const refusal = getCooldownRefusal(observedAt, reportTimes, clock.now());
  if (!refusal) return;

  const message = `observedAt ${observedAt} is within the cooldown of rinkId "${rinkId}"`;
  throw new RefusalError(refusal.errorCode, message, refusal);
}

export async function submitReport(
  context: ServerContext,
  user: User,
  request: CallableRequest<typeof submitReportContract>,
): Promise<null> {
  const { db, clock } = context;
  const { submissionId, rinkId, photoBase64 } = request;
  const photo = photoBase64 ? await encodePhoto(photoBase64) : null;

  async function createReport(
    transaction: Transaction,
    author: User,
    observedAt: number,
  ): Promise<void> {
    const rink = await requireActiveRink(db, rinkId, transaction);
    const managerUid = await getManagerUid(db, rinkId, transaction);
    await checkCooldown(context, transaction, { userId: user.id, rinkId, observedAt });
    const recordUse = await checkRateLimit(context, transaction, REPORT_RATE_LIMIT, user.id);
    const grantRewards = await prepareRewards(context, transaction, author, 'report');

    const report: Report = {
      id: submissionId,
      rinkId,
      rinkName: rink.name,
      userId: user.id,
      authorName: author.displayName,
      rating: request.rating,
      subStatus: [...new Set(request.subStatus)],
      note: request.note || null,
      photoUrl: photo && storePhoto(db, transaction, photo),
      isOfficial: managerUid === user.id,
      status: 'visible',
      observedAt,
      createdAt: clock.now(),
    };
    transaction.create(db.collection(COLLECTIONS.reports).doc(report.id), report);
    recordUse();
    grantRewards();
  }

  await commitSubmissionOnce(context, user, { ...request, kind: 'report' }, createReport);
  return null;
}
