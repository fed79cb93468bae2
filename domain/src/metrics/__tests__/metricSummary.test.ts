import type { Metric } from '../metric';
import { formatChange, summarizeMetrics } from '../metricSummary';

const TODAY = '2027-01-08';

function buildViews(day: string, count: number): Metric {
  return { rinkId: 'rink', kind: 'view', day, count };
}

describe('summarizeMetrics', () => {
  it('splits the last 60 days into two periods of 30', () => {
    const metrics = [
      buildViews('2026-11-09', 10_000),
      buildViews('2026-11-10', 1000),
      buildViews('2026-12-09', 100),
      buildViews('2026-12-10', 10),
      buildViews(TODAY, 1),
    ];

    expect(summarizeMetrics(metrics, 'view', TODAY)).toMatchObject({
      total: 11,
      previousTotal: 1100,
    });
  });

  it('counts a day without a document as zero', () => {
    const { dailyCounts } = summarizeMetrics([buildViews(TODAY, 7)], 'view', TODAY);

    expect(dailyCounts.slice(-2)).toEqual([
      { day: '2027-01-07', count: 0 },
      { day: '2027-01-08', count: 7 },
    ]);
  });

  it('leaves out other kinds', () => {
    expect(summarizeMetrics([buildViews(TODAY, 7)], 'favorite', TODAY).total).toBe(0);
  });
});

it.each([
  [100, 118, '+18%'],
  [100, 96, '−4%'],
  [1000, 999, '0%'],
  [5, 0, '−100%'],
  [0, 5, 'New'],
  [0, 0, '0%'],
])('formats the change from %i to %i as %s', (previousTotal, total, expected) => {
  expect(formatChange({ total, previousTotal })).toBe(expected);
});
