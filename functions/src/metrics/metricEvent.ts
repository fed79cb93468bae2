import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { MetricKey } from '@fresh-sheet/domain/metrics/metric';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import { createKeyedHash } from '../core/keyedHash';
import type { ServerContext } from '../core/serverContext';

/** Long enough to outlast trigger retries and an outage of the roll-up job. */
const EVENT_RETENTION_MS = 7 * DAY_MS;

/**
 * Adds an event for `rollUpMetrics` to count. The commit fails if `subjectId` (a device id or a
 * uid) already has one for `key`. The id is a hash of both, so two events cannot be linked.
 */
export function createMetricEvent(
  context: ServerContext,
  transaction: Transaction,
  key: MetricKey,
  subjectId: string,
): void {
  const eventId = createKeyedHash(context, 'metricEvent', key.rinkId, key.kind, key.day, subjectId);
  transaction.create(context.db.collection(COLLECTIONS.metricEvents).doc(eventId), {
    ...key,
    isRolledUp: false,
    deleteAt: new Date(context.clock.now() + EVENT_RETENTION_MS),
  });
}

/** Rethrows `error` unless it is the failure of `createMetricEvent` on a repeated event. */
export function ignoreDuplicateEvent(error: { code?: unknown }): void {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
}
