import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { z } from 'zod';
import { readDocument } from '../core/documents';
import { createKeyedHash } from '../core/keyedHash';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import type { ServerContext } from '../core/serverContext';
import { runUserTransaction } from '../core/userTransaction';

const CONTACT_LIMIT: RateLimit = {
  name: 'contacts',
  maxCount: 50,
  windowMs: DAY_MS,
  errorCode: 'contact_limit_reached',
};

const lookupSchema = z.object({ countedAt: z.number() });

/** Counts `targetUid` against the caller's daily limit, unless it was counted in the last day. */
export async function consumeContactLimit(
  context: ServerContext,
  callerUid: string,
  targetUid: string,
): Promise<void> {
  const { db, clock } = context;
  // Hashed, so that no document names `targetUid` after that account is deleted.
  const lookupId = createKeyedHash(context, 'contactLookup', callerUid, targetUid);
  const lookupReference = db.collection(COLLECTIONS.rateLimits).doc(lookupId);

  await runUserTransaction(db, callerUid, async (transaction) => {
    const now = clock.now();
    const lookup = await readDocument(lookupReference, lookupSchema, transaction);
    if (lookup && lookup.countedAt > now - CONTACT_LIMIT.windowMs) return;

    const recordUse = await checkRateLimit(context, transaction, CONTACT_LIMIT, callerUid);
    recordUse();
    const deleteAt = new Date(now + CONTACT_LIMIT.windowMs);
    transaction.set(lookupReference, { subject: callerUid, countedAt: now, deleteAt });
  });
}
