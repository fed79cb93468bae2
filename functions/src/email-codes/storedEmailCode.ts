import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { epochMsSchema } from '@fresh-sheet/domain/fields/timestamps';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createKeyedHash } from '../core/keyedHash';
import type { ServerContext } from '../core/serverContext';

/** What a code proves. A code issued for one target is invalid for every other. */
export interface EmailCodeTarget {
  purpose: 'sign_in' | 'claim' | 'account_deletion';
  /** Trimmed and in lower case, as `emailSchema` outputs it. */
  email: string;
  /** Narrows `purpose` to one record, such as a claim. */
  scopeId?: string;
}

/** `emailCodes/{keyed hash of the target}`. It holds neither the address nor the code. */
export const storedEmailCodeSchema = z.object({
  codeHash: z.string(),
  attemptCount: z.number().int(),
  expiresAt: epochMsSchema,
  /** Set once the code is used: the keyed hash of the only client that may present it again. */
  redeemerHash: z.string().optional(),
});
export type StoredEmailCode = z.infer<typeof storedEmailCodeSchema>;

export function getEmailCodeReference(
  context: ServerContext,
  { purpose, email, scopeId = '' }: EmailCodeTarget,
): DocumentReference {
  const id = createKeyedHash(context, 'emailCodeTarget', purpose, email, scopeId);
  return context.db.collection(COLLECTIONS.emailCodes).doc(id);
}

export function hashEmailCode(
  context: ServerContext,
  { email }: EmailCodeTarget,
  code: string,
): string {
  return createKeyedHash(context, 'emailCode', email, code);
}
