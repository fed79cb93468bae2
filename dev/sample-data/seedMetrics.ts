import { createHash } from 'node:crypto';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  getMetricId,
  type Metric,
  type MetricKind,
  metricKindSchema,
} from '@fresh-sheet/domain/metrics/metric';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { MINUTES_PER_DAY } from '@fresh-sheet/domain/time/durations';
import {
  addLocalDays,
  getWeekday,
  listLocalDates,
  type Weekday,
} from '@fresh-sheet/domain/time/localDate';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import type { Sample } from './sample';

const DAY_COUNT = 60;
const DAILY_GROWTH_RATE = 1.005;

const TYPICAL_COUNTS: Record<MetricKind, number> = { view: 52, directions: 11, favorite: 1.6 };

const WEEKDAY_FACTORS: Record<Weekday, number> = {
  mon: 0.7,
  tue: 0.85,
  wed: 0.8,
  thu: 0.9,
  fri: 1.15,
  sat: 1.6,
  sun: 1.35,
};

/** Adds noise to `meanCount`. It depends only on `seed`, so a chart keeps its shape on a restart. */
function addNoise(meanCount: number, seed: string): number {
  const noise = createHash('sha256').update(seed).digest().readInt8() / 128;
  return Math.max(0, Math.round(meanCount + 1.5 * noise * Math.sqrt(meanCount)));
}

function buildMetrics(rink: Rink, now: number): Metric[] {
  const { date: today, minuteOfDay } = getZonedTime(now, rink.timeZone);

  return listLocalDates(addLocalDays(today, 1 - DAY_COUNT), DAY_COUNT).flatMap((day, dayIndex) => {
    const elapsedFraction = day === today ? minuteOfDay / MINUTES_PER_DAY : 1;
    const dayFactor =
      WEEKDAY_FACTORS[getWeekday(day)] * DAILY_GROWTH_RATE ** dayIndex * elapsedFraction;
    return metricKindSchema.options.map((kind) => {
      const key = { rinkId: rink.id, kind, day };
      return { ...key, count: addNoise(TYPICAL_COUNTS[kind] * dayFactor, getMetricId(key)) };
    });
  });
}

export async function seedMetrics(
  { db }: ServerContext,
  { rinks }: Sample,
  now: number,
): Promise<void> {
  const batch = db.batch();
  for (const metric of buildMetrics(rinks.managed, now)) {
    batch.set(db.collection(COLLECTIONS.metrics).doc(getMetricId(metric)), metric);
  }
  await batch.commit();
}
