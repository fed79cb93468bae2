import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { runTransaction, type Transaction } from 'firebase/firestore';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';
import type { FirebaseClient } from './firebaseClient';

export const WRITE_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * Commits `write` in a transaction, which fails on a dead connection. A plain write would wait in
 * the SDK's queue and be applied later, after the user was told that it had failed.
 */
export async function commitWrite(
  { firestore }: FirebaseClient,
  write: (transaction: Transaction) => void,
): Promise<void> {
  const commit = runTransaction(firestore, async (transaction) => write(transaction), {
    maxAttempts: 1,
  });
  await rejectAfterTimeout(commit, WRITE_TIMEOUT_MS);
}
