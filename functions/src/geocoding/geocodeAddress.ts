import { setTimeout as delay } from 'node:timers/promises';
import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { epochMsSchema } from '@fresh-sheet/domain/fields/timestamps';
import { type Coordinates, coordinatesSchema } from '@fresh-sheet/domain/geo/coordinates';
import type { geocodeAddressContract } from '@fresh-sheet/domain/rinks/rinkContracts';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@fresh-sheet/domain/time/durations';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { createKeyedHash } from '../core/keyedHash';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { consumeUserRateLimit } from '../core/userTransaction';

const CACHE_TTL_MS = 30 * DAY_MS;

const USER_LIMIT: RateLimit = { name: 'geocodeUser', maxCount: 20, windowMs: HOUR_MS };

/** Nominatim's usage policy allows one request a second from the whole app. */
const GLOBAL_LIMIT: RateLimit = {
  name: 'geocode',
  maxCount: 1,
  windowMs: SECOND_MS,
  errorCode: 'geocoder_unavailable',
};
const GLOBAL_SUBJECT = 'global';

const cacheEntrySchema = z.object({
  coordinates: coordinatesSchema.nullable(),
  expiresAt: epochMsSchema,
});

/** Retries once in the next window, so that two users who search together both get an answer. */
async function consumeGlobalLimit(context: ServerContext): Promise<void> {
  try {
    await consumeRateLimit(context, GLOBAL_LIMIT, GLOBAL_SUBJECT);
  } catch {
    await delay(GLOBAL_LIMIT.windowMs);
    await consumeRateLimit(context, GLOBAL_LIMIT, GLOBAL_SUBJECT);
  }
}

async function fetchCoordinates(
  context: ServerContext,
  uid: string,
  fullAddress: string,
): Promise<Coordinates | null> {
  await consumeUserRateLimit(context, USER_LIMIT, uid);
  await consumeGlobalLimit(context);
  try {
    return await context.geocoder.geocode(fullAddress);
  } catch (error) {
    logger.warn('geocoder request failed', error);
    throw new RefusalError('geocoder_unavailable', 'the geocoder failed or timed out');
  }
}

async function getCachedCoordinates(
  context: ServerContext,
  uid: string,
  fullAddress: string,
): Promise<Coordinates | null> {
  const cacheKey = createKeyedHash(context, 'geocode', fullAddress.toLowerCase());
  const reference = context.db.collection(COLLECTIONS.geocodeCache).doc(cacheKey);
  const { data: entry } = cacheEntrySchema.safeParse((await reference.get()).data());
  if (entry && entry.expiresAt > context.clock.now()) return entry.coordinates;

  const coordinates = await fetchCoordinates(context, uid, fullAddress);
  const expiresAt = context.clock.now() + CACHE_TTL_MS;
  await reference.set({ coordinates, expiresAt, deleteAt: new Date(expiresAt) });
  return coordinates;
}

export async function geocodeAddress(
  context: ServerContext,
  user: User,
  { address, town }: CallableRequest<typeof geocodeAddressContract>,
): Promise<Coordinates> {
  const fullAddress = `${address}, ${town}`.replace(/\s+/g, ' ');
  const coordinates = await getCachedCoordinates(context, user.id, fullAddress);
  if (coordinates) return coordinates;
  throw new RefusalError('address_not_found', `no match for address "${fullAddress}"`);
}
