import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { RefusalCode } from '@fresh-sheet/domain/refusals/refusal';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { deleteDocuments, readDocument } from './documents';
import { RefusalError } from './refusalError';
import type { ServerContext } from './serverContext';

/** At most `maxCount` uses by one subject in any period of `windowMs`. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** Defaults to 'rate_limited'. */
  errorCode?: RefusalCode;
}

interface LimitedUse {
  limit: RateLimit;
  /** A uid or a keyed hash. */
  subject: string;
}

const usageSchema = z.object({ useTimes: z.array(z.number()) });

function getUsageReference(db: Firestore, limit: RateLimit, subject: string): DocumentReference {
  return db.collection(COLLECTIONS.rateLimits).doc(`${limit.name}_${subject}`);
}

/** Returns the times of the uses that count against `limit` at `now`, or throws its refusal. */
function checkUsage(
  snapshot: DocumentSnapshot | undefined,
  limit: RateLimit,
  now: number,
): number[] {
  const storedTimes = snapshot?.exists ? usageSchema.parse(snapshot.data()).useTimes : [];
  const useTimes = storedTimes.filter((useTime) => useTime > now - limit.windowMs);
  if (useTimes.length < limit.maxCount) return useTimes;

  const retryAfterMs = Math.min(...useTimes) + limit.windowMs - now;
  throw new RefusalError(
    limit.errorCode ?? 'rate_limited',
    `rate limit "${limit.name}" allows ${limit.maxCount} uses in ${limit.windowMs} ms`,
    { retryAfterSeconds: Math.ceil(retryAfterMs / SECOND_MS) },
  );
}

/**
 * Throws the refusal of the first of `uses` whose limit is reached. Otherwise returns the function
 * that records them all; call it after the transaction's last read.
 */
export async function checkRateLimits(
  { db, clock }: ServerContext,
  transaction: Transaction,
  uses: LimitedUse[],
): Promise<() => void> {
  const snapshots = await transaction.getAll(
    ...uses.map(({ limit, subject }) => getUsageReference(db, limit, subject)),
  );
  const now = clock.now();
  const writes = uses.map(({ limit, subject }, index) => ({
    reference: getUsageReference(db, limit, subject),
    usage: {
      subject,
      useTimes: [...checkUsage(snapshots[index], limit, now), now],
      deleteAt: new Date(now + limit.windowMs),
    },
  }));

  return () => {
    for (const { reference, usage } of writes) transaction.set(reference, usage);
  };
}

/** `checkRateLimits` for a single use. */
export function checkRateLimit(
  context: ServerContext,
  transaction: Transaction,
  limit: RateLimit,
  subject: string,
): Promise<() => void> {
  return checkRateLimits(context, transaction, [{ limit, subject }]);
}

/** Checks `limit` and records one use by `subject`, in a transaction of its own. */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.db.runTransaction(async (transaction) => {
    const recordUse = await checkRateLimit(context, transaction, limit, subject);
    recordUse();
  });
}

/** Removes the latest use by `subject`, after the work that it was recorded for has failed. */
export async function refundRateLimit(
  { db }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const reference = getUsageReference(db, limit, subject);
  await db.runTransaction(async (transaction) => {
    const usage = await readDocument(reference, usageSchema, transaction);
    if (usage) transaction.update(reference, { useTimes: usage.useTimes.slice(0, -1) });
  });
}

export function deleteRateLimitData({ db }: ServerContext, uid: string): Promise<void> {
  return deleteDocuments(db.collection(COLLECTIONS.rateLimits).where('subject', '==', uid));
}
