import { randomUUID } from 'node:crypto';
import { readDocument } from '../core/documents';
import { isSameHash } from '../core/isSameHash';
import { createKeyedHash } from '../core/keyedHash';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import {
  type EmailCodeTarget,
  getEmailCodeReference,
  hashEmailCode,
  type StoredEmailCode,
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

function isRedeemable(storedCode: StoredEmailCode, redeemerHash: string, now: number): boolean {
  if (now >= storedCode.expiresAt) return false;
  return !storedCode.redeemerHash || isSameHash(storedCode.redeemerHash, redeemerHash);
}

/**
 * Consumes the code issued for `target`, or throws a refusal that says why `code` is invalid. Until
 * it expires, a consumed code is accepted again only with the same `redeemerId`, which must be a
 * secret of the client or an authenticated uid. Without one, it is never accepted again.
 */
export async function verifyEmailCode(
  context: ServerContext,
  target: EmailCodeTarget,
  code: string,
  redeemerId?: string | null,
): Promise<void> {
  const reference = getEmailCodeReference(context, target);
  const redeemerHash = createKeyedHash(context, 'redeemer', redeemerId ?? randomUUID());

  // The refusal is returned, because throwing it would roll back the attempt count.
  const refusal = await context.db.runTransaction(async (transaction) => {
    const storedCode = await readDocument(reference, storedEmailCodeSchema, transaction);
    if (!storedCode || !isRedeemable(storedCode, redeemerHash, context.clock.now())) {
      return new RefusalError('code_expired', `no current code for purpose "${target.purpose}"`);
    }
    const { codeHash, attemptCount } = storedCode;
    if (attemptCount >= MAX_ATTEMPT_COUNT) return createAttemptRefusal(attemptCount);

    if (isSameHash(codeHash, hashEmailCode(context, target, code))) {
      transaction.update(reference, { redeemerHash });
      return null;
    }
    transaction.update(reference, { attemptCount: attemptCount + 1 });
    return createAttemptRefusal(attemptCount + 1);
  });

  if (refusal) throw refusal;
}
