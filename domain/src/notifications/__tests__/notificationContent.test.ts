import { buildReport, buildRink } from '../../../../tests/support/builders';
import { buildReportContent, buildScheduleChangeContent } from '../notificationContent';

describe('buildReportContent', () => {
  it('says "surface" for a roller rink', () => {
    const report = buildReport({ rating: 4, subStatus: [] });

    const { body } = buildReportContent(buildRink({ surface: 'roller' }), report);

    expect(body).toBe('New surface report: Good');
  });

  it('leaves out the rating of a closed rink', () => {
    const report = buildReport({ rating: 5, subStatus: ['fresh', 'closed'] });

    expect(buildReportContent(buildRink(), report).body).toBe('New ice report: Closed');
  });

  it("marks a manager's report as official", () => {
    const report = buildReport({ rating: 5, subStatus: [], isOfficial: true });

    expect(buildReportContent(buildRink(), report).body).toBe('Official ice report: Perfect');
  });
});

describe('buildScheduleChangeContent', () => {
  it.each([
    ['2027-01-23', 'rinks/r42/schedule?date=2027-01-23'],
    [null, 'rinks/r42/schedule'],
  ])('links a change with date %s to %s', (date, expectedPath) => {
    const change = { summary: 'Cancelled.', date };

    expect(buildScheduleChangeContent(buildRink({ id: 'r42' }), change, 1).path).toBe(expectedPath);
  });
});
