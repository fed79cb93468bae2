import { buildRefusalError } from './queueFixtures';
import { type Delivery, FAULTS, QueueSimulation } from './queueSimulation';

/** Deliveries of one account, kind and rink must keep their order. */
function groupByOrderingKey(deliveries: Iterable<Delivery>) {
  const groups: Record<string, object[]> = {};
  for (const { uid, submission, photoBase64 } of deliveries) {
    const key = `${uid}:${submission.kind}:${submission.rinkId}`;
    groups[key] = [...(groups[key] ?? []), { id: submission.submissionId, photoBase64 }];
  }
  return groups;
}

describe.each([1, 2])('1,000 submissions under the faults of seed %d', (seed) => {
  const committed = new Map<string, Delivery>();

  /** A model of the server's receipts. The real handlers are too slow for this many requests. */
  async function handleRequest(delivery: Delivery) {
    const { submissionId, expectedUid } = delivery.submission;
    if (expectedUid !== delivery.uid) throw buildRefusalError({ errorCode: 'account_mismatch' });
    if (!committed.has(submissionId)) committed.set(submissionId, delivery);
  }

  const simulation = new QueueSimulation({
    seed,
    handleRequest,
    buildPhoto: (index) => `photo-${index}`,
  });

  beforeAll(() => simulation.run(1_000));

  it('meets every kind of fault', () => {
    expect(simulation.injectedFaults).toEqual(new Set(FAULTS));
  });

  it('commits each one once, in order, under its own account and with its photo', () => {
    expect(committed.size).toBe(1_000);
    expect(groupByOrderingKey(committed.values())).toEqual(groupByOrderingKey(simulation.enqueued));
  });

  it('leaves nothing in storage', () => {
    expect(simulation.countStoredItems()).toBe(0);
  });
});
