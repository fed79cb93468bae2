import { getCanonicalEmail } from '@fresh-sheet/domain/accounts/canonicalEmail';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readDocument } from '../core/documents';
import { createKeyedHash } from '../core/keyedHash';
import type { ServerContext } from '../core/serverContext';

/** `emailHashes/{keyed hash of the address}`: the only record that outlives an account. */
const emailHistorySchema = z.object({
  hasSignedUp: z.boolean().default(false),
  /** True when an account with this address was suspended at the time of its deletion. */
  isSuspended: z.boolean().default(false),
});

export type EmailHistory = z.infer<typeof emailHistorySchema>;

export function getEmailHistoryReference(context: ServerContext, email: string): DocumentReference {
  const id = createKeyedHash(context, 'emailHistory', getCanonicalEmail(email));
  return context.db.collection(COLLECTIONS.emailHashes).doc(id);
}

export async function readEmailHistory(
  context: ServerContext,
  email: string,
): Promise<EmailHistory> {
  const history = await readDocument(getEmailHistoryReference(context, email), emailHistorySchema);
  return history ?? { hasSignedUp: false, isSuspended: false };
}
