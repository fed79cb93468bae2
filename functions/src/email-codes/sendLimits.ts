import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { normalizeIpAddress } from '../core/ipAddress';
import { createKeyedHash } from '../core/keyedHash';
import { checkRateLimit, type RateLimit, refundRateLimit } from '../core/rateLimit';
import type { ServerContext } from '../core/serverContext';

const errorCode = 'too_many_codes';

const SEND_LIMITS: (RateLimit & { scope: 'address' | 'requester' | 'service' })[] = [
  { name: 'addressCodes', scope: 'address', maxCount: 5, windowMs: 15 * MINUTE_MS, errorCode },
  { name: 'dailyAddressCodes', scope: 'address', maxCount: 20, windowMs: DAY_MS, errorCode },
  // High enough for a whole team on one rink's Wi-Fi.
  { name: 'requesterCodes', scope: 'requester', maxCount: 60, windowMs: HOUR_MS, errorCode },
  { name: 'serviceCodes', scope: 'service', maxCount: 120, windowMs: MINUTE_MS, errorCode },
];

/** Counts one e-mail against every send limit, or refuses. Returns the function that refunds it. */
export async function reserveSend(
  context: ServerContext,
  email: string,
  requesterId: string,
): Promise<() => Promise<void>> {
  const subjects = {
    address: createKeyedHash(context, 'email', email),
    requester: createKeyedHash(context, 'requester', normalizeIpAddress(requesterId)),
    service: 'all',
  };

  await context.db.runTransaction(async (transaction) => {
    const useRecorders: (() => void)[] = [];
    for (const limit of SEND_LIMITS) {
      useRecorders.push(await checkRateLimit(context, transaction, limit, subjects[limit.scope]));
    }
    for (const recordUse of useRecorders) recordUse();
  });

  return async () => {
    await Promise.all(
      SEND_LIMITS.map((limit) => refundRateLimit(context, limit, subjects[limit.scope])),
    );
  };
}
