import fc from 'fast-check';
import type { QueuedSubmission, SubmissionDraft } from '../queuedSubmission';
import { SubmissionQueue } from '../submissionQueue';
import {
  buildRefusalError,
  buildReportDraft,
  buildReviewDraft,
  MemorySubmissionStorage,
} from './queueFixtures';

const SUBMISSION_COUNT = 1_000;
const UIDS = ['user-1', 'user-2', 'user-3'];
const RINK_COUNT = 4;
const MAX_LATENCY_MS = 1_000;
const DRAIN_DURATION_MS = 3_600_000;
const FAULT_PERCENTAGES = {
  lostRequest: 25,
  lostReply: 25,
  rateLimit: 2,
  storageFailure: 5,
  restart: 10,
  accountSwitch: 10,
};
type Fault = keyof typeof FAULT_PERCENTAGES;

interface Delivery {
  submissionId: string;
  uid: string;
  /** Deliveries with the same key must keep their order. */
  orderingKey: string;
  photoBase64: string | null;
}

function buildDelivery(draft: SubmissionDraft, uid: string, photoBase64: string | null): Delivery {
  const orderingKey = `${uid}:${draft.kind}:${draft.rinkId}`;
  return { submissionId: draft.submissionId, uid, orderingKey, photoBase64 };
}

function sortByOrderingKey(deliveries: Delivery[]): Delivery[] {
  return [...deliveries].sort((first, second) =>
    first.orderingKey.localeCompare(second.orderingKey),
  );
}

/** One phone shared by three accounts, and a server with the receipts of the real one. */
class Simulation {
  readonly enqueued: Delivery[] = [];
  readonly committed: Delivery[] = [];
  readonly injectedFaults = new Set<Fault>();
  readonly storages = new Map<string, MemorySubmissionStorage>();
  private readonly receipts = new Set<string>();
  private readonly randomValues: number[];
  private areFaultsEnabled = true;
  private uid = 'user-1';
  private queue: SubmissionQueue;

  constructor(seed: number) {
    this.randomValues = fc.sample(fc.nat(), { seed, numRuns: 50_000, unbiased: true });
    this.queue = this.startQueue();
  }

  /** Like the user of a form that stays open, it tries again when the queue cannot store it. */
  async submit(index: number): Promise<void> {
    const fields = { expectedUid: this.uid, rinkId: `rink-${this.drawInteger(RINK_COUNT)}` };
    const buildDraft = index % 2 === 0 ? buildReportDraft : buildReviewDraft;
    const draft = buildDraft(`submission-${index}`, fields);
    const photoBase64 = index % 6 === 0 ? `photo-${index}` : null;
    try {
      await this.queue.enqueue(draft, photoBase64);
      this.enqueued.push(buildDelivery(draft, this.uid, photoBase64));
    } catch {
      await this.submit(index);
    }
  }

  /** Requests are often in flight when the restart or the account switch happens. */
  async advanceTime(): Promise<void> {
    await jest.advanceTimersByTimeAsync(this.drawInteger(6 * MAX_LATENCY_MS));
    if (this.drawFault('restart')) this.replaceQueue(this.uid);
    if (this.drawFault('accountSwitch'))
      this.replaceQueue(`user-${1 + this.drawInteger(UIDS.length)}`);
  }

  async drainQueues(): Promise<void> {
    this.areFaultsEnabled = false;
    for (const uid of UIDS) {
      this.replaceQueue(uid);
      await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
    }
  }

  private drawInteger(upperBound: number): number {
    const value = this.randomValues.pop();
    if (value === undefined) throw new Error('randomValues is exhausted');
    return value % upperBound;
  }

  private drawFault(fault: Fault): boolean {
    const isInjected = this.areFaultsEnabled && this.drawInteger(100) < FAULT_PERCENTAGES[fault];
    if (isInjected) this.injectedFaults.add(fault);
    return isInjected;
  }

  private replaceQueue(uid: string): void {
    this.queue.stop();
    this.uid = uid;
    this.queue = this.startQueue();
  }

  private startQueue(): SubmissionQueue {
    const storage =
      this.storages.get(this.uid) ??
      new MemorySubmissionStorage(() => {
        if (this.drawFault('storageFailure')) throw new Error('storage failure');
      });
    this.storages.set(this.uid, storage);
    const queue = new SubmissionQueue({
      storage,
      clock: Date,
      sendSubmission: (submission, photoBase64) => this.sendSubmission(submission, photoBase64),
      onChange: () => {},
      onSettled: () => {},
    });
    queue.flush();
    return queue;
  }

  private waitForLatency(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, this.drawInteger(MAX_LATENCY_MS)));
  }

  private async sendSubmission(submission: QueuedSubmission, photoBase64: string | null) {
    await this.waitForLatency();
    if (this.drawFault('lostRequest')) throw new Error('request lost');
    if (submission.expectedUid !== this.uid)
      throw buildRefusalError({ errorCode: 'account_mismatch' });
    if (this.drawFault('rateLimit')) {
      throw buildRefusalError({ errorCode: 'rate_limited', retryAfterSeconds: 10 });
    }
    if (!this.receipts.has(submission.submissionId)) {
      this.receipts.add(submission.submissionId);
      this.committed.push(buildDelivery(submission, this.uid, photoBase64));
    }
    await this.waitForLatency();
    if (this.drawFault('lostReply')) throw new Error('reply lost');
  }
}

describe.each([1, 2])('1,000 submissions under the faults of seed %d', (seed) => {
  let simulation: Simulation;

  beforeAll(async () => {
    jest.useFakeTimers();
    simulation = new Simulation(seed);
    for (let index = 0; index < SUBMISSION_COUNT; index += 1) {
      await simulation.submit(index);
      await simulation.advanceTime();
    }
    await simulation.drainQueues();
    jest.useRealTimers();
  });

  it('meets every kind of fault', () => {
    expect(simulation.injectedFaults).toEqual(new Set(Object.keys(FAULT_PERCENTAGES)));
  });

  it('commits each one once, in order, under its own account and with its photo', () => {
    expect(simulation.committed).toHaveLength(1_000);
    expect(sortByOrderingKey(simulation.committed)).toEqual(sortByOrderingKey(simulation.enqueued));
  });

  it('leaves nothing in storage', () => {
    const storedCounts = [...simulation.storages.values()].map(
      ({ submissions, photos }) => submissions.size + photos.size,
    );

    expect(storedCounts).toEqual([0, 0, 0]);
  });
});
