import { AsyncLocalStorage } from 'node:async_hooks';
import { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { createDeferred } from '../../support/deferred';

const beforeWriteStorage = new AsyncLocalStorage<() => Promise<void>>();

/** The SDK sends every write as a transaction or as a batch, even `set` on one document. */
export function interceptWrites(): void {
  const { runTransaction } = Firestore.prototype;
  const { commit } = WriteBatch.prototype;

  jest.spyOn(Firestore.prototype, 'runTransaction').mockImplementation(async function (...args) {
    await beforeWriteStorage.getStore()?.();
    return runTransaction.apply(this, args);
  });
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function () {
    await beforeWriteStorage.getStore()?.();
    return commit.apply(this);
  });
}

/**
 * Runs `operation` until it has started `writeCount` writes and is about to start another, or ends.
 * Returns the function that resumes it and awaits its result. Call `interceptWrites` first.
 */
export async function pauseAfterWrites(
  writeCount: number,
  operation: () => Promise<unknown>,
): Promise<() => Promise<unknown>> {
  let startedCount = 0;
  const pause = createDeferred();
  const resumption = createDeferred();

  async function waitAtBarrier() {
    startedCount += 1;
    if (startedCount <= writeCount) return;
    pause.resolve();
    await resumption.promise;
  }

  const result = beforeWriteStorage.run(waitAtBarrier, operation);
  await Promise.race([pause.promise, result]);
  return () => {
    resumption.resolve();
    return result;
  };
}
