import { MINUTE_MS, SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { getServerTimeContract } from '@fresh-sheet/domain/time/timeContracts';
import type { Clock } from '@/lib/services/deviceServices';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';

/** A slower reply may have waited while the app was suspended, and then tells an old time. */
const MAX_ROUND_TRIP_MS = 20 * SECOND_MS;

/**
 * Returns how far `clock` is behind the server. It is rounded to whole minutes, so that an accurate
 * clock has no offset and a corrected one still ticks at the start of a minute.
 */
export async function fetchClockOffsetMs(
  firebase: FirebaseClient,
  clock: Pick<Clock, 'now'>,
): Promise<number> {
  const sentAt = clock.now();
  const serverTime = await callFunction(firebase, getServerTimeContract, {});
  const receivedAt = clock.now();
  if (receivedAt - sentAt > MAX_ROUND_TRIP_MS) {
    throw new Error(`getServerTime took ${receivedAt - sentAt} ms, over ${MAX_ROUND_TRIP_MS} ms`);
  }
  return Math.round((serverTime - receivedAt) / MINUTE_MS) * MINUTE_MS;
}
