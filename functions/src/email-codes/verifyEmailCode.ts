import { readDocument } from '../core/documents';
import { isSameHash } from '../core/isSameHash';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import {
  type EmailCodeTarget,
  getEmailCodeReference,
  hashEmailCode,
  storedEmailCodeSchema,
} from './storedEmailCode';

const MAX_ATTEMPT_COUNT = 5;

function createAttemptRefusal(attemptCount: number): RefusalError {
  const remainingAttemptCount = MAX_ATTEMPT_COUNT - attemptCount;
  return new RefusalError(
    remainingAttemptCount > 0 ? 'code_incorrect' : 'code_attempts_exceeded',
    `${attemptCount} of ${MAX_ATTEMPT_COUNT} attempts failed`,
    { remainingAttemptCount },
  );
}

/** Consumes the code issued for `target`, or throws a refusal that says why `code` is invalid. */
export async function verifyEmailCode(
  context: ServerContext,
  target: EmailCodeTarget,
  code: string,
): Promise<void> {
  const reference = getEmailCodeReference(context, target);

  // The refusal is returned, because throwing it would roll back the attempt count.
  const refusal = await context.db.runTransaction(async (transaction) => {
    const storedCode = await readDocument(reference, storedEmailCodeSchema, transaction);
    if (!storedCode || context.clock.now() >= storedCode.expiresAt) {
      return new RefusalError('code_expired', `no current code for purpose "${target.purpose}"`);
    }
    const { codeHash, attemptCount } = storedCode;
    if (attemptCount >= MAX_ATTEMPT_COUNT) return createAttemptRefusal(attemptCount);

    if (isSameHash(codeHash, hashEmailCode(context, target, code))) {
      transaction.delete(reference);
      return null;
    }
    transaction.update(reference, { attemptCount: attemptCount + 1 });
    return createAttemptRefusal(attemptCount + 1);
  });

  if (refusal) throw refusal;
}
