import { buildReport, buildRink } from '../../../../tests/support/builders';
import { buildReportContent } from '../notificationContent';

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
