import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import type { recordRinkEventContract } from '@fresh-sheet/domain/metrics/metricContracts';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { requireActiveRink } from '../core/authorization';
import type { PublicCaller } from '../core/callables';
import { normalizeIpAddress } from '../core/ipAddress';
import { createKeyedHash } from '../core/keyedHash';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import type { ServerContext } from '../core/serverContext';
import { createMetricEvent, ignoreDuplicateEvent } from './metricEvent';

/**
 * A guest can invent device ids, so this bounds what one IP address adds to one rink. It leaves
 * room for the phones that share an arena's Wi-Fi.
 */
const ADDRESS_AND_RINK_LIMIT: RateLimit = { name: 'rinkEvent', maxCount: 40, windowMs: DAY_MS };

export async function recordRinkEvent(
  context: ServerContext,
  { ipAddress }: PublicCaller,
  { rinkId, kind, deviceId }: CallableRequest<typeof recordRinkEventContract>,
): Promise<null> {
  const rink = await requireActiveRink(context.db, rinkId);
  const day = getZonedTime(context.clock.now(), rink.timeZone).date;
  const subject = createKeyedHash(
    context,
    'rinkEventSource',
    normalizeIpAddress(ipAddress),
    rinkId,
  );

  await context.db
    .runTransaction(async (transaction) => {
      const recordUse = await checkRateLimit(context, transaction, ADDRESS_AND_RINK_LIMIT, subject);
      createMetricEvent(context, transaction, { rinkId, kind, day }, deviceId);
      recordUse();
    })
    .catch(ignoreDuplicateEvent);
  return null;
}
