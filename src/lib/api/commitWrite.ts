import { UnconfirmedWriteError } from '@fresh-sheet/domain/refusals/unconfirmedWriteError';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { FirebaseError } from 'firebase/app';
import { runTransaction, type Transaction } from 'firebase/firestore';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';
import type { FirebaseClient } from './firebaseClient';
import { isConnectionError } from './requestErrors';

/** The SDK has no timeout of its own for a commit, and cannot abort one. */
const WRITE_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * Commits `write` in a transaction, which is sent once. A plain write would wait in the SDK's queue
 * and be applied at any later time. Rejects with `UnconfirmedWriteError` when no answer arrives.
 */
export async function commitWrite(
  { firestore }: FirebaseClient,
  write: (transaction: Transaction) => void,
): Promise<void> {
  const commit = runTransaction(firestore, async (transaction) => write(transaction), {
    maxAttempts: 1,
  });
  try {
    await rejectAfterTimeout(commit, WRITE_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof FirebaseError && !isConnectionError(error)) throw error;
    throw new UnconfirmedWriteError(`the commit got no response: ${error}`);
  }
}
