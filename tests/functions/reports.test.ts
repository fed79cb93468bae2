import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { HOUR_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { deleteReport } from '@fresh-sheet/functions/reports/deleteReport';
import { buildReport } from '../support/builders';
import { createSubmissionScenario, type SubmissionScenario } from '../support/submissionScenario';
import { TEST_JPEG_BASE64 } from '../support/testFiles';

let scenario: SubmissionScenario;

beforeEach(async () => {
  scenario = await createSubmissionScenario();
});

function readReports() {
  return scenario.readAll(COLLECTIONS.reports);
}

describe('submitReport', () => {
  it("stores the report under the submission's id", async () => {
    await scenario.sendReport({ submissionId: 'a', rating: 2, subStatus: ['slushy', 'slushy'] });

    expect(await readReports()).toMatchObject([
      { id: 'a', rating: 2, subStatus: ['slushy'], authorName: 'Sam Tremblay', isOfficial: false },
    ]);
  });

  it("marks the report of the rink's manager as official", async () => {
    await scenario.assignManager(scenario.user.id);

    await scenario.sendReport();

    expect(await readReports()).toMatchObject([{ isOfficial: true }]);
  });

  it('accepts a resend without a second report, photo or reward', async () => {
    const request = { submissionId: 'a', photoBase64: TEST_JPEG_BASE64 };
    await scenario.sendReport(request);

    await scenario.sendReport(request);

    expect(await readReports()).toHaveLength(1);
    expect(await scenario.readAll(COLLECTIONS.photos)).toHaveLength(1);
    expect(await scenario.readPoints()).toBe(5);
  });

  it('stores one of 20 simultaneous reports by one user for one rink', async () => {
    await Promise.allSettled(Array.from({ length: 20 }, () => scenario.sendReport()));

    expect(await readReports()).toHaveLength(1);
    expect(await scenario.readPoints()).toBe(5);
  });

  it('refuses a second report after 10 minutes with the time left', async () => {
    await scenario.sendReport();
    scenario.context.clock.advance(10 * MINUTE_MS);

    await expect(scenario.sendReport()).rejects.toMatchObject({
      details: { errorCode: 'report_cooldown', retryAfterSeconds: 1200 },
    });
  });

  it('refuses a queued report observed shortly before a stored one', async () => {
    await scenario.sendReport();

    await expect(scenario.sendReport({ sentAt: 20 * MINUTE_MS })).rejects.toMatchObject({
      details: { errorCode: 'report_cooldown' },
    });
  });

  it('accepts two reports that were filed 2 h apart and sent together', async () => {
    await scenario.sendReport({ filedAt: 0, sentAt: 3 * HOUR_MS });
    await scenario.sendReport({ filedAt: 2 * HOUR_MS, sentAt: 3 * HOUR_MS });

    expect(await readReports()).toHaveLength(2);
  });

  it('defers the 13th report in an hour', async () => {
    for (let hourCount = 1; hourCount <= 12; hourCount += 1) {
      await scenario.sendReport({ sentAt: hourCount * HOUR_MS });
    }

    await expect(scenario.sendReport()).rejects.toMatchObject({
      details: { errorCode: 'rate_limited', retryAfterSeconds: 3600 },
    });
  });

  it("refuses a report sent with another account's token", async () => {
    await expect(scenario.sendReport({}, scenario.otherUser)).rejects.toMatchObject({
      details: { errorCode: 'account_mismatch' },
    });
  });

  it("refuses the id of another user's report", async () => {
    await scenario.storeDocuments(COLLECTIONS.reports, buildReport({ id: 'a' }));

    await expect(scenario.sendReport({ submissionId: 'a' })).rejects.toMatchObject({
      details: { errorCode: 'submission_id_conflict' },
    });
  });

  it('refuses a report for a rink that is not listed', async () => {
    await expect(scenario.sendReport({ rinkId: 'missing' })).rejects.toMatchObject({
      details: { errorCode: 'rink_not_found' },
    });
  });
});

describe('deleteReport', () => {
  beforeEach(() => scenario.sendReport({ submissionId: 'a' }));

  function deleteReportAs(caller = scenario.user) {
    return deleteReport(scenario.context, caller, { reportId: 'a' });
  }

  it('takes the points back once, even when it is repeated', async () => {
    await deleteReportAs();
    await deleteReportAs();

    expect(await scenario.readPoints()).toBe(0);
  });

  it('is not undone by a late resend', async () => {
    await deleteReportAs();

    await scenario.sendReport({ submissionId: 'a' });

    expect(await readReports()).toEqual([]);
  });

  it('does not lift the cooldown', async () => {
    await deleteReportAs();

    await expect(scenario.sendReport()).rejects.toMatchObject({
      details: { errorCode: 'report_cooldown' },
    });
  });

  it("refuses to delete another user's report", async () => {
    await expect(deleteReportAs(scenario.otherUser)).rejects.toMatchObject({
      details: { errorCode: 'content_not_found' },
    });
  });
});
