import { SubmissionQueue } from '../submissionQueue';
import {
  buildRefusalError,
  buildReportDraft,
  buildReviewDraft,
  MemorySubmissionStorage,
} from './queueFixtures';

const NETWORK_ERROR = new Error('network request failed');

function createQueue(storage = new MemorySubmissionStorage()) {
  const sendSubmission = jest.fn().mockResolvedValue(null);
  const onSettled = jest.fn();
  const queue = new SubmissionQueue({
    storage,
    clock: Date,
    sendSubmission,
    onSettled,
    onChange: () => {},
  });
  const getAttemptedIds = () => sendSubmission.mock.calls.map(([{ submissionId }]) => submissionId);
  return { queue, storage, sendSubmission, onSettled, getAttemptedIds };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

it('stores a submission without waiting for the server', async () => {
  const { queue, storage, sendSubmission } = createQueue();
  sendSubmission.mockReturnValue(new Promise(() => {}));

  await queue.enqueue(buildReportDraft('a'));

  expect([...storage.submissions.keys()]).toEqual(['a']);
});

it('rejects and sends nothing when the submission cannot be stored', async () => {
  const { queue, storage, getAttemptedIds } = createQueue();
  jest.spyOn(storage, 'writeSubmission').mockRejectedValue(new Error('disk full'));

  await expect(queue.enqueue(buildReportDraft('a'))).rejects.toThrow('disk full');

  await queue.flush();
  expect(getAttemptedIds()).toEqual([]);
});

it('doubles the retry delay after each failure', async () => {
  const { queue, sendSubmission } = createQueue();
  const startTime = Date.now();
  const attemptTimesMs: number[] = [];
  sendSubmission.mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startTime);
    throw NETWORK_ERROR;
  });

  await queue.enqueue(buildReportDraft('a'));
  await jest.advanceTimersByTimeAsync(14_000);

  expect(attemptTimesMs).toEqual([0, 2_000, 6_000, 14_000]);
});

it.each(['sign_in_required', 'account_mismatch'] as const)(
  'keeps a submission that is refused with %s',
  async (errorCode) => {
    const { queue, storage, sendSubmission } = createQueue();
    sendSubmission.mockRejectedValue(buildRefusalError({ errorCode }));

    await queue.enqueue(buildReportDraft('a'));
    await queue.flush();

    expect([...storage.submissions.keys()]).toEqual(['a']);
  },
);

it('resends a rate-limited report only once the limit has lifted', async () => {
  const { queue, sendSubmission, getAttemptedIds } = createQueue();
  sendSubmission.mockRejectedValueOnce(
    buildRefusalError({ errorCode: 'rate_limited', retryAfterSeconds: 600 }),
  );
  await queue.enqueue(buildReportDraft('a'));

  await jest.advanceTimersByTimeAsync(599_000);
  expect(getAttemptedIds()).toEqual(['a']);

  await jest.advanceTimersByTimeAsync(61_000);
  expect(getAttemptedIds()).toEqual(['a', 'a']);
});

describe('a refused report', () => {
  async function sendRefusedReport() {
    const { queue, storage, sendSubmission, onSettled } = createQueue();
    sendSubmission.mockRejectedValue(buildRefusalError({ errorCode: 'rink_not_found' }));
    await queue.enqueue(buildReportDraft('a'));
    await queue.flush();
    return { storage, onSettled };
  }

  it('is removed from storage', async () => {
    const { storage } = await sendRefusedReport();

    expect(storage.submissions.size).toBe(0);
  });

  it("is passed to onSettled with the refusal's message", async () => {
    const { onSettled } = await sendRefusedReport();

    expect(onSettled.mock.calls).toMatchObject([
      [{ refusalMessage: 'This rink is no longer listed.' }],
    ]);
  });
});

it('keeps the text of a refused review across a restart without resending it', async () => {
  const { queue, storage, sendSubmission } = createQueue();
  sendSubmission.mockRejectedValue(buildRefusalError({ errorCode: 'visit_date_in_future' }));
  await queue.enqueue(buildReviewDraft('a'));
  await queue.flush();

  const restarted = createQueue(storage);
  await restarted.queue.flush();

  expect(restarted.getAttemptedIds()).toEqual([]);
  expect(storage.submissions.get('a')).toMatchObject({ content: { body: 'Text of a' } });
});

it("holds a review's edit behind its failing first version, but no other submission", async () => {
  const { queue, sendSubmission, getAttemptedIds } = createQueue();
  sendSubmission.mockRejectedValue(NETWORK_ERROR);

  await queue.enqueue(buildReviewDraft('first-version'));
  await queue.enqueue(buildReviewDraft('edit'));
  await queue.enqueue(buildReviewDraft('other-rink', { rinkId: 'rink-2' }));
  await queue.flush();

  expect(new Set(getAttemptedIds())).toEqual(new Set(['first-version', 'other-rink']));
});

it('does not retry a discarded submission', async () => {
  const { queue, sendSubmission, getAttemptedIds } = createQueue();
  sendSubmission.mockRejectedValue(NETWORK_ERROR);
  await queue.enqueue(buildReportDraft('a'));
  await jest.advanceTimersByTimeAsync(0);

  await queue.discard(({ submissionId }) => submissionId === 'a');
  await queue.flush();

  expect(getAttemptedIds()).toEqual(['a']);
});

it('does not retry after it is stopped', async () => {
  const { queue, sendSubmission, getAttemptedIds } = createQueue();
  sendSubmission.mockRejectedValue(NETWORK_ERROR);
  await queue.enqueue(buildReportDraft('a'));
  await jest.advanceTimersByTimeAsync(0);

  queue.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(getAttemptedIds()).toEqual(['a']);
});
