import {
  getRefusal,
  getRefusalMessage,
  type RefusalCode,
} from '@fresh-sheet/domain/refusals/refusal';
import { MINUTE_MS, SECOND_MS } from '@fresh-sheet/domain/time/durations';
import type { Clock } from '@/lib/services/deviceServices';
import {
  isPending,
  type QueuedSubmission,
  type SubmissionDraft,
  type SubmissionStatus,
} from './queuedSubmission';
import type { SubmissionStorage } from './submissionStorage';
import { ignoreStorageError } from './versionedStorage';

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** These refuse the token, not the submission, so a later attempt can succeed. */
const AUTH_REFUSAL_CODES: RefusalCode[] = ['sign_in_required', 'account_mismatch'];

export interface SubmissionQueueOptions {
  storage: SubmissionStorage;
  clock: Pick<Clock, 'now'>;
  sendSubmission(submission: QueuedSubmission, photoBase64: string | null): Promise<unknown>;
  /** Receives every submission, oldest first. Sent ones stay in it until the queue stops. */
  onChange(submissions: QueuedSubmission[]): void;
  /** Called when a submission's status becomes 'sent' or 'refused'. */
  onSettled(submission: QueuedSubmission): void;
}

/**
 * One account's outgoing reports and reviews. A submission is stored before it is sent and is
 * resent until the server accepts or refuses it. The server ignores a repeated `submissionId`.
 */
export class SubmissionQueue {
  private readonly options: SubmissionQueueOptions;
  private submissions: QueuedSubmission[] = [];
  private loadPromise: Promise<void> | null = null;
  private flushPromise: Promise<void> | null = null;
  private isFlushRequested = false;
  private isStopped = false;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly rateLimitEndTimes = { report: 0, review: 0 };

  constructor(options: SubmissionQueueOptions) {
    this.options = options;
  }

  /** Resolves once `draft` is stored, without waiting for the server. Rejects if it is not. */
  async enqueue(draft: SubmissionDraft, photoBase64?: string | null): Promise<void> {
    await this.loadSubmissions();
    const submission: QueuedSubmission = {
      ...draft,
      sequenceNumber: (this.submissions.at(-1)?.sequenceNumber ?? 0) + 1,
      hasPhoto: Boolean(photoBase64),
      status: 'sending',
      statusChangedAt: draft.filedAt,
      refusalMessage: null,
    };
    await this.options.storage.writeSubmission(submission, photoBase64);
    this.setSubmissions([...this.submissions, submission]);
    this.flush();
  }

  /** Removes the submissions that match `predicate`. It cannot recall a request in flight. */
  async discard(predicate: (submission: QueuedSubmission) => boolean): Promise<void> {
    for (const submission of this.submissions.filter(predicate)) {
      await this.options.storage.removeSubmission(submission);
      this.setSubmissions(
        this.submissions.filter(({ submissionId }) => submissionId !== submission.submissionId),
      );
    }
  }

  /** Tries each pending submission, then schedules a retry if any remain. Never rejects. */
  flush(): Promise<void> {
    this.isFlushRequested = true;
    this.flushPromise ??= this.runRequestedFlushes();
    return this.flushPromise;
  }

  /** Stops sending and ignores late replies. The account's next queue resumes from storage. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private loadSubmissions(): Promise<void> {
    this.loadPromise ??= this.options.storage.readSubmissions().then(
      (submissions) => this.setSubmissions(submissions),
      (error) => {
        this.loadPromise = null;
        throw error;
      },
    );
    return this.loadPromise;
  }

  private async runRequestedFlushes(): Promise<void> {
    clearTimeout(this.retryTimer);
    await this.loadSubmissions().catch(ignoreStorageError);
    while (this.isFlushRequested) {
      this.isFlushRequested = false;
      await this.sendPendingSubmissions();
    }
    this.flushPromise = null;

    const hasLoadFailed = this.loadPromise === null;
    if (hasLoadFailed || this.submissions.some(isPending)) this.scheduleRetry();
    else this.retryCount = 0;
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.retryCount, MAX_RETRY_DELAY_MS);
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => this.flush(), delayMs);
  }

  /** A failure holds back only later submissions of its kind and rink, such as a review's edits. */
  private async sendPendingSubmissions(): Promise<void> {
    const blockedKeys = new Set<string>();
    for (const submission of this.submissions.filter(isPending)) {
      const orderingKey = `${submission.kind}:${submission.rinkId}`;
      const isDiscarded = !this.submissions.includes(submission);
      if (this.isStopped || isDiscarded || blockedKeys.has(orderingKey)) continue;

      const result = await this.attemptSubmission(submission);
      if (this.isStopped) return;
      if (isPending(result)) blockedKeys.add(orderingKey);
      await this.recordResult(result);
    }
  }

  /** Returns `submission` with the status that one attempt gave it. */
  private async attemptSubmission(submission: QueuedSubmission): Promise<QueuedSubmission> {
    const { clock, storage, sendSubmission } = this.options;

    function buildResult(status: SubmissionStatus, refusalMessage?: string): QueuedSubmission {
      const statusChangedAt = clock.now();
      return { ...submission, status, statusChangedAt, refusalMessage: refusalMessage ?? null };
    }

    if (clock.now() < this.rateLimitEndTimes[submission.kind]) return buildResult('rate_limited');
    try {
      await sendSubmission(submission, await storage.readPhoto(submission));
      return buildResult('sent');
    } catch (error) {
      const refusal = getRefusal(error);
      if (!refusal || AUTH_REFUSAL_CODES.includes(refusal.errorCode))
        return buildResult('retrying');
      if (refusal.errorCode !== 'rate_limited') {
        return buildResult('refused', getRefusalMessage(refusal));
      }
      const retryAfterMs = (refusal.retryAfterSeconds ?? 0) * SECOND_MS;
      this.rateLimitEndTimes[submission.kind] = clock.now() + retryAfterMs;
      return buildResult('rate_limited');
    }
  }

  private async recordResult(result: QueuedSubmission): Promise<void> {
    const { storage, onSettled } = this.options;
    const previous = this.submissions.find(
      ({ submissionId }) => submissionId === result.submissionId,
    );
    if (!previous) return;
    this.setSubmissions(this.submissions.map((item) => (item === previous ? result : item)));
    if (isPending(result)) return;

    onSettled(result);
    // A refused review stays stored, so that its author can still edit or copy the text.
    const isKept = result.status === 'refused' && result.kind === 'review';
    const storageUpdate = isKept
      ? storage.writeSubmission(result)
      : storage.removeSubmission(result);
    // If this fails, the next launch resends the submission and gets the same answer.
    await storageUpdate.catch(ignoreStorageError);
  }

  private setSubmissions(submissions: QueuedSubmission[]): void {
    this.submissions = submissions;
    if (!this.isStopped) this.options.onChange(submissions);
  }
}
