import { buildReport, buildReview } from '../../../../tests/support/builders';
import { mergeQueuedReports, mergeQueuedReviews } from '../mergeSubmissions';
import { buildReportDraft, buildReviewDraft, buildSubmission } from './queueFixtures';

describe('mergeQueuedReports', () => {
  it('lists a report once when it is stored but its reply was lost', () => {
    const submission = buildSubmission(buildReportDraft('a'), 'retrying');

    expect(mergeQueuedReports([buildReport({ id: 'a' })], [submission], 0)).toHaveLength(1);
  });

  it('lists a sent report by its time until the listener delivers it', () => {
    const submission = buildSubmission(buildReportDraft('older'), 'sent');

    const reports = mergeQueuedReports([buildReport({ id: 'newer' })], [submission], 60_000);

    expect(reports.map(({ id }) => id)).toEqual(['newer', 'older']);
  });

  it('stops listing a sent report that the server does not return', () => {
    const submission = buildSubmission(buildReportDraft('a'), 'sent');

    expect(mergeQueuedReports([], [submission], 120_000)).toEqual([]);
  });
});

describe('mergeQueuedReviews', () => {
  it("shows the latest queued edit in place of the stored text, with the manager's reply", () => {
    const storedReview = buildReview({
      userId: 'user-1',
      rinkId: 'rink-1',
      managerReply: 'Thanks',
    });
    const edits = ['a', 'b'].map((id) => buildSubmission(buildReviewDraft(id), 'retrying'));

    expect(mergeQueuedReviews([storedReview], edits, 0)).toMatchObject([
      { body: 'Text of b', managerReply: 'Thanks' },
    ]);
  });
});
