import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { processDocuments } from '@fresh-sheet/functions/core/processDocuments';
import { SCHEDULED_JOBS } from '@fresh-sheet/functions/scheduledJobs';
import { createIsolatedDb } from '../support/adminClient';
import { createTestContext } from '../support/serverContext';
import { silenceFunctionLogs } from '../support/silenceFunctionLogs';

const NOW = Date.parse('2027-01-08T17:00Z');

/** Each has the fields by which a job's query selects it, and no others. */
const MALFORMED_DOCUMENTS = {
  [COLLECTIONS.benchOpenings]: { status: 'open', startsAt: NOW - 1 },
  [COLLECTIONS.freeAgents]: { active: true, updatedAt: new Date(NOW - 61 * DAY_MS) },
  [COLLECTIONS.metricEvents]: { isRolledUp: false },
  [COLLECTIONS.notifications]: { pushedAt: null, pushExpiresAt: NOW + DAY_MS },
  [COLLECTIONS.rinks]: { status: 'active' },
  [COLLECTIONS.rinkSummaries]: { starCounts: 'many' },
  [COLLECTIONS.schedules]: { sessionsJson: '[' },
  [COLLECTIONS.users]: { status: 'deleting', shouldDeleteContributions: 'yes' },
};

const db = createIsolatedDb();

beforeEach(silenceFunctionLogs);

it.each(SCHEDULED_JOBS)('$name finishes despite a malformed document', async (job) => {
  const batch = db.batch();
  for (const [collectionId, data] of Object.entries(MALFORMED_DOCUMENTS)) {
    batch.set(db.collection(collectionId).doc('malformed'), data);
  }
  await batch.commit();

  await expect(job.run(createTestContext({ db }), NOW)).resolves.toBeUndefined();
});

it('processDocuments reaches the later pages after a document fails', async () => {
  const items = db.collection('items');
  const batch = db.batch();
  for (let index = 0; index < 25; index++) batch.set(items.doc(String(index)), {});
  await batch.commit();

  await processDocuments(items, async (document) => {
    if (document.id === '0') throw new Error('malformed');
    await document.ref.delete();
  });

  expect((await items.get()).docs.map(({ id }) => id)).toEqual(['0']);
});
