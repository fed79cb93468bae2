import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { submitReport } from '@fresh-sheet/functions/reports/submitReport';
import { submitReview } from '@fresh-sheet/functions/reviews/submitReview';
import { createIsolatedDb } from './adminClient';
import { buildRink, buildUser } from './builders';
import { createTestContext } from './serverContext';
import {
  buildReportRequest,
  buildReviewRequest,
  type ReportRequest,
  type ReviewRequest,
} from './submissionRequests';

/** Creates a project without triggers that holds one rink and two users. */
export async function createSubmissionScenario() {
  const db = createIsolatedDb();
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
    assignManager: (userId: string) =>
      db
        .collection(COLLECTIONS.managers)
        .doc(rink.id)
        .set({ rinkId: rink.id, userId, createdAt: 0 }),
    readAll: async (collectionId: string) =>
      (await db.collection(collectionId).get()).docs.map((document) => document.data()),
    readPoints: async () =>
      (await db.collection(COLLECTIONS.users).doc(user.id).get()).get('points'),
  };
}

export type SubmissionScenario = Awaited<ReturnType<typeof createSubmissionScenario>>;
