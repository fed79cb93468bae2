import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { submitReport } from '@fresh-sheet/functions/reports/submitReport';
import { submitReview } from '@fresh-sheet/functions/reviews/submitReview';
import { readCollection, readData } from './adminClient';
import { buildRink, buildUser } from './builders';
import { resetIsolatedDb } from './isolatedDb';
import { createTestContext } from './serverContext';
import {
  buildReportRequest,
  buildReviewRequest,
  type ReportRequest,
  type ReviewRequest,
} from './submissionRequests';
import { createManagerRole } from './testUsers';

/** Resets the test file's isolated project to one rink and two users. */
export async function createSubmissionScenario() {
  const db = await resetIsolatedDb();
  const context = createTestContext({ db });
  const [user, otherUser, rink] = [buildUser(), buildUser(), buildRink()];
  const target = { expectedUid: user.id, rinkId: rink.id };

  async function storeDocuments(collectionId: string, ...documents: { id: string }[]) {
    const collection = db.collection(collectionId);
    await Promise.all(documents.map((document) => collection.doc(document.id).set(document)));
  }

  await Promise.all([
    storeDocuments(COLLECTIONS.users, user, otherUser),
    storeDocuments(COLLECTIONS.rinks, rink),
  ]);

  return {
    context,
    user,
    otherUser,
    rink,
    storeDocuments,
    sendReport: (overrides: Partial<ReportRequest> = {}, caller = user) =>
      submitReport(context, caller, buildReportRequest({ ...target, ...overrides })),
    sendReview: (overrides: Partial<ReviewRequest> = {}) =>
      submitReview(context, user, buildReviewRequest({ ...target, ...overrides })),
    assignManager: (userId: string) => createManagerRole(rink.id, userId, db),
    readAll: (collectionId: string) => readCollection(collectionId, db),
    readPoints: async () => (await readData(COLLECTIONS.users, user.id, db))?.points,
  };
}

export type SubmissionScenario = Awaited<ReturnType<typeof createSubmissionScenario>>;
