import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import fc from 'fast-check';
import type { QueuedSubmission, SubmissionDraft } from '../queuedSubmission';
import { SubmissionQueue } from '../submissionQueue';
import {
  buildRefusalError,
  buildReportDraft,
  buildReviewDraft,
  MemorySubmissionStorage,
} from './queueFixtures';

export const UIDS = ['user-1', 'user-2', 'user-3'];
const REVIEWED_RINK_COUNT = 4;
const MAX_LATENCY_MS = 1_000;
const DRAIN_DURATION_MS = 4 * HOUR_MS;
const FAULT_PERCENTAGES = {
  lostRequest: 25,
  lostReply: 25,
  rateLimit: 2,
  storageFailure: 5,
  restart: 10,
  accountSwitch: 10,
};
type Fault = keyof typeof FAULT_PERCENTAGES;

export const FAULTS = Object.keys(FAULT_PERCENTAGES);

export interface Delivery {
  /** The account that is signed in. */
  uid: string;
  submission: SubmissionDraft;
  photoBase64: string | null;
}

interface SimulationOptions {
  seed: number;
  buildPhoto(submissionIndex: number): string;
  /** Handles a request that reached the server. Simulated time stands still until it settles. */
  handleRequest(delivery: Delivery): Promise<unknown>;
}

/** The real queue on one phone that three accounts share, with a faulty network and storage. */
export class QueueSimulation {
  readonly enqueued: Delivery[] = [];
  readonly injectedFaults = new Set<Fault>();
  private readonly storages = new Map<string, MemorySubmissionStorage>();
  private readonly randomValues: number[];
  private readonly serverCalls: Promise<unknown>[] = [];
  private areFaultsEnabled = true;
  private uid = 'user-1';
  private queue: SubmissionQueue | null = null;

  constructor(private readonly options: SimulationOptions) {
    this.randomValues = fc.sample(fc.nat(), {
      seed: options.seed,
      numRuns: 50_000,
      unbiased: true,
    });
  }

  /** Files `submissionCount` submissions under faults, then lets each account's queue drain. */
  async run(submissionCount: number): Promise<void> {
    // Firestore's transport needs these two to keep running.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    this.restartQueue(this.uid);

    for (let index = 0; index < submissionCount; index += 1) {
      await this.submit(index);
      // Requests are often in flight when the restart or the account switch happens.
      await this.advanceTime(this.drawInteger(6 * MAX_LATENCY_MS));
      if (this.drawFault('restart')) this.restartQueue(this.uid);
      if (this.drawFault('accountSwitch')) this.restartQueue(UIDS[this.drawInteger(UIDS.length)]);
    }

    await this.drainQueues();
    // A submission whose removal from storage failed is sent once more after a restart.
    this.areFaultsEnabled = false;
    await this.drainQueues();
    jest.useRealTimers();
  }

  countStoredItems(): number {
    const storages = [...this.storages.values()];
    return storages.reduce(
      (sum, { submissions, photos }) => sum + submissions.size + photos.size,
      0,
    );
  }

  /** Reviews share rinks, so that most are edits. A report has its own, to avoid the cooldown. */
  private buildDraft(index: number): SubmissionDraft {
    const submissionId = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    const fields = { expectedUid: this.uid, filedAt: Date.now() };
    if (index % 2 === 0)
      return buildReportDraft(submissionId, { ...fields, rinkId: `rink-${index}` });
    const rinkId = `rink-${this.drawInteger(REVIEWED_RINK_COUNT)}`;
    return buildReviewDraft(submissionId, { ...fields, rinkId });
  }

  /** Like the user of a form that stays open, it tries again when the queue cannot store it. */
  private async submit(index: number): Promise<void> {
    const submission = this.buildDraft(index);
    const photoBase64 = index % 6 === 0 ? this.options.buildPhoto(index) : null;
    try {
      await this.queue?.enqueue(submission, photoBase64);
      this.enqueued.push({ uid: this.uid, submission, photoBase64 });
    } catch {
      await this.submit(index);
    }
  }

  private async drainQueues(): Promise<void> {
    for (const uid of UIDS) {
      this.restartQueue(uid);
      await this.advanceTime(DRAIN_DURATION_MS);
    }
  }

  private async advanceTime(durationMs: number): Promise<void> {
    let hasElapsed = false;
    setTimeout(() => {
      hasElapsed = true;
    }, durationMs);
    while (!hasElapsed) {
      await jest.advanceTimersToNextTimerAsync();
      await Promise.allSettled(this.serverCalls.splice(0));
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

  private restartQueue(uid: string): void {
    this.queue?.stop();
    this.uid = uid;
    const storage =
      this.storages.get(this.uid) ??
      new MemorySubmissionStorage(() => {
        if (this.drawFault('storageFailure')) throw new Error('storage failure');
      });
    this.storages.set(this.uid, storage);
    this.queue = new SubmissionQueue({
      storage,
      clock: Date,
      sendSubmission: (submission, photoBase64) => this.sendSubmission(submission, photoBase64),
      onChange: () => {},
      onSettled: () => {},
    });
    this.queue.flush();
  }

  private waitForLatency(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, this.drawInteger(MAX_LATENCY_MS)));
  }

  private async sendSubmission(submission: QueuedSubmission, photoBase64: string | null) {
    await this.waitForLatency();
    if (this.drawFault('lostRequest')) throw new Error('request lost');
    if (this.drawFault('rateLimit')) {
      throw buildRefusalError({ errorCode: 'rate_limited', retryAfterSeconds: 10 });
    }
    const serverCall = this.options.handleRequest({ uid: this.uid, submission, photoBase64 });
    this.serverCalls.push(serverCall);
    await serverCall;
    await this.waitForLatency();
    if (this.drawFault('lostReply')) throw new Error('reply lost');
  }
}
