import { MINUTE_MS, SECOND_MS } from '@fresh-sheet/domain/time/durations';
import type { Unsubscribe } from '@/lib/services/deviceServices';

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** Steep, because each attempt on a document that the rules hide is billed. */
const RETRY_DELAY_FACTOR = 4;

/**
 * Calls `subscribe` again, after a growing delay, each time its listener fails. Firestore resumes a
 * listener after a lost connection, but ends it for good on any other error.
 */
export function subscribeWithRetry(
  subscribe: (onError: () => void) => Unsubscribe,
  onError: () => void,
): Unsubscribe {
  let delayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(handleError);

  function handleError(): void {
    retryTimer = setTimeout(() => {
      unsubscribe = subscribe(handleError);
    }, delayMs);
    delayMs = Math.min(delayMs * RETRY_DELAY_FACTOR, MAX_RETRY_DELAY_MS);
    onError();
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
