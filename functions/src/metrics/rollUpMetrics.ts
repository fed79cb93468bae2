import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  getMetricId,
  type Metric,
  type MetricKey,
  metricSchema,
} from '@fresh-sheet/domain/metrics/metric';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

const PAGE_SIZE = 250;

const metricKeySchema = metricSchema.omit({ count: true });

function countEvents(keys: MetricKey[]): Map<string, Metric> {
  const metricsById = new Map<string, Metric>();
  for (const key of keys) {
    const metricId = getMetricId(key);
    metricsById.set(metricId, { ...key, count: (metricsById.get(metricId)?.count ?? 0) + 1 });
  }
  return metricsById;
}

/** Counts and marks a page of events in one transaction. Returns the number of events in it. */
function rollUpPage(db: Firestore): Promise<number> {
  return db.runTransaction(async (transaction) => {
    const { docs: events } = await transaction.get(
      db.collection(COLLECTIONS.metricEvents).where('isRolledUp', '==', false).limit(PAGE_SIZE),
    );
    const keys = events.flatMap((event) => metricKeySchema.safeParse(event.data()).data ?? []);

    for (const [metricId, metric] of countEvents(keys)) {
      const fields = { ...metric, count: FieldValue.increment(metric.count) };
      transaction.set(db.collection(COLLECTIONS.metrics).doc(metricId), fields, { merge: true });
    }
    // An event is marked instead of deleted, because its document is what rejects a repeat.
    for (const event of events) transaction.update(event.ref, { isRolledUp: true });
    return events.length;
  });
}

/** Adds each recorded event to its daily count in `metrics`, exactly once. */
export async function rollUpMetrics(db: Firestore): Promise<void> {
  let eventCount: number;
  do {
    eventCount = await rollUpPage(db);
  } while (eventCount === PAGE_SIZE);
}
