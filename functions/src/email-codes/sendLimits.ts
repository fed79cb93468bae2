import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { normalizeIpAddress } from '../core/ipAddress';
import { createKeyedHash } from '../core/keyedHash';
import { checkRateLimits, type RateLimit, refundRateLimit } from '../core/rateLimit';
import type { ServerContext } from '../core/serverContext';

const errorCode = 'too_many_codes';

const SEND_LIMITS: (RateLimit & { scope: 'address' | 'requester' | 'shard' })[] = [
  { name: 'addressCodes', scope: 'address', maxCount: 5, windowMs: 15 * MINUTE_MS, errorCode },
  { name: 'dailyAddressCodes', scope: 'address', maxCount: 20, windowMs: DAY_MS, errorCode },
  // High enough for a whole team on one rink's Wi-Fi.
  { name: 'requesterCodes', scope: 'requester', maxCount: 60, windowMs: HOUR_MS, errorCode },
  // The limit for the whole service is split over 16 documents, so that none is a hot spot.
  { name: 'serviceCodes', scope: 'shard', maxCount: 60, windowMs: MINUTE_MS, errorCode },
];

/** Counts one e-mail against every send limit, or refuses. Returns the function that refunds it. */
export async function reserveSend(
  context: ServerContext,
  email: string,
  requesterId: string,
): Promise<() => Promise<void>> {
  const addressHash = createKeyedHash(context, 'email', email);
  const subjects = {
    address: addressHash,
    requester: createKeyedHash(context, 'requester', normalizeIpAddress(requesterId)),
    shard: addressHash.charAt(0),
  };
  const uses = SEND_LIMITS.map((limit) => ({ limit, subject: subjects[limit.scope] }));

  await context.db.runTransaction(async (transaction) => {
    const recordUses = await checkRateLimits(context, transaction, uses);
    recordUses();
  });

  return async () => {
    await Promise.all(uses.map(({ limit, subject }) => refundRateLimit(context, limit, subject)));
  };
}
