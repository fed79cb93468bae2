import { formatNumber } from '../text/countFormat';
import { addLocalDays, type LocalDate, listLocalDates } from '../time/localDate';
import type { Metric, MetricKind } from './metric';

export const PERIOD_DAY_COUNT = 30;

export type DailyCount = Pick<Metric, 'day' | 'count'>;

export interface MetricSummary {
  /** One entry for each day of the period, oldest first. */
  dailyCounts: DailyCount[];
  total: number;
  previousTotal: number;
}

/** Returns the first day of the period before the one that ends on `today`. */
export function getPreviousPeriodStart(today: LocalDate): LocalDate {
  return addLocalDays(today, 1 - 2 * PERIOD_DAY_COUNT);
}

function sumCounts(dailyCounts: DailyCount[]): number {
  return dailyCounts.reduce((sum, { count }) => sum + count, 0);
}

/** Summarizes one `kind` over the 30 days that end on `today`, and the 30 days before them. */
export function summarizeMetrics(
  metrics: Metric[],
  kind: MetricKind,
  today: LocalDate,
): MetricSummary {
  const countsByDay = new Map(
    metrics.filter((metric) => metric.kind === kind).map(({ day, count }) => [day, count]),
  );
  const days = listLocalDates(getPreviousPeriodStart(today), 2 * PERIOD_DAY_COUNT);
  const allCounts = days.map((day) => ({ day, count: countsByDay.get(day) ?? 0 }));
  const dailyCounts = allCounts.slice(PERIOD_DAY_COUNT);

  return {
    dailyCounts,
    total: sumCounts(dailyCounts),
    previousTotal: sumCounts(allCounts.slice(0, PERIOD_DAY_COUNT)),
  };
}

/** Formats the change as "+18%", "−4%" or "0%". Growth from zero has no percentage and is "New". */
export function formatChange({ total, previousTotal }: Omit<MetricSummary, 'dailyCounts'>): string {
  if (previousTotal === 0) return total > 0 ? 'New' : '0%';

  const percent = Math.round((Math.abs(total - previousTotal) / previousTotal) * 100);
  if (percent === 0) return '0%';
  return `${total > previousTotal ? '+' : '−'}${formatNumber(percent)}%`;
}
