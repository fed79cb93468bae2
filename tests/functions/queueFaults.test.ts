import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  type Delivery,
  FAULTS,
  QueueSimulation,
  UIDS,
} from '@/lib/offline/__tests__/queueSimulation';
import { createIsolatedDb, readCollection } from '../support/adminClient';
import { buildRink, buildUser } from '../support/builders';
import { createTestContext } from '../support/serverContext';
import { TEST_JPEG_BASE64 } from '../support/testFiles';
import { InProcessServer } from './scenarios/callableScenario';

const SUBMISSION_COUNT = 120;

const context = createTestContext({ db: createIsolatedDb() });
const server = new InProcessServer(context);
const simulation = new QueueSimulation({
  seed: 1,
  handleRequest,
  buildPhoto: () => TEST_JPEG_BASE64,
});

function handleRequest({ uid, submission, photoBase64 }: Delivery) {
  const sentAt = Date.now();
  context.clock.set(sentAt);
  const name = submission.kind === 'report' ? 'submitReport' : 'submitReview';
  const request = { ...submission, ...submission.content, photoBase64, sentAt };
  return server.call({ user: { id: uid } }, name, request);
}

function listEnqueued(kind: 'report' | 'review') {
  return simulation.enqueued.filter(({ submission }) => submission.kind === kind);
}

beforeAll(async () => {
  const batch = context.db.batch();
  for (const id of UIDS)
    batch.set(context.db.collection(COLLECTIONS.users).doc(id), buildUser({ id }));
  for (let index = 0; index < SUBMISSION_COUNT; index += 1) {
    const id = `rink-${index}`;
    batch.set(context.db.collection(COLLECTIONS.rinks).doc(id), buildRink({ id }));
  }
  await batch.commit();
  await simulation.run(SUBMISSION_COUNT);
});

describe('120 submissions under faults, against the real handlers', () => {
  it('meets every kind of fault', () => {
    expect(simulation.injectedFaults).toEqual(new Set(FAULTS));
  });

  it('stores each report once, under its own account and with the time of its filing', async () => {
    const expectedReports = listEnqueued('report').map(({ uid, submission, photoBase64 }) => ({
      id: submission.submissionId,
      userId: uid,
      observedAt: submission.filedAt,
      photoUrl: photoBase64 && expect.any(String),
    }));

    expect(await readCollection(COLLECTIONS.reports, context.db)).toMatchObject(expectedReports);
  });

  it('stores each photo once', async () => {
    expect(await readCollection(COLLECTIONS.photos, context.db)).toHaveLength(20);
  });

  it('keeps the last edit of each review', async () => {
    const expectedBodies = new Map(
      listEnqueued('review').map(({ uid, submission }) => [
        `${uid}:${submission.rinkId}`,
        submission.content.body,
      ]),
    );

    const reviews = await readCollection(COLLECTIONS.reviews, context.db);

    expect(reviews.map(({ body }) => body).sort()).toEqual([...expectedBodies.values()].sort());
  });

  it('grants the points of each report and review once', async () => {
    const reviews = await readCollection(COLLECTIONS.reviews, context.db);

    const users = await readCollection(COLLECTIONS.users, context.db);

    expect(users.reduce((sum, { points }) => sum + points, 0)).toBe(60 * 5 + reviews.length * 3);
  });

  it('leaves nothing in storage', () => {
    expect(simulation.countStoredItems()).toBe(0);
  });
});
