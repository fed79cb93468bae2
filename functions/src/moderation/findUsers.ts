import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest, CallableResponse } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { emailSchema } from '@fresh-sheet/domain/fields/email';
import type { findUsersContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { Firestore } from 'firebase-admin/firestore';
import { findUserByEmail } from '../accounts/findAccount';
import type { ServerContext } from '../core/serverContext';

const MAX_MATCH_COUNT = 20;
const LAST_CODE_POINT = '\u{10FFFF}';

async function findUidsByNamePrefix(db: Firestore, prefix: string): Promise<string[]> {
  const snapshot = await db
    .collection(COLLECTIONS.users)
    .orderBy('displayName')
    .startAt(prefix)
    .endAt(`${prefix}${LAST_CODE_POINT}`)
    .limit(MAX_MATCH_COUNT)
    .select()
    .get();
  return snapshot.docs.map(({ id }) => id);
}

/** Firestore compares case-sensitively, so the usual ways of writing a name are each tried. */
function listCaseVariants(text: string): string[] {
  const lowerCaseText = text.toLowerCase();
  const titleCaseText = lowerCaseText.replace(/(^|[\s-])\p{L}/gu, (start) => start.toUpperCase());
  return [...new Set([text, titleCaseText, lowerCaseText, text.toUpperCase()])];
}

/** Answers with uids only, so that a moderator learns no address that they did not already have. */
export async function findUsers(
  context: ServerContext,
  _moderator: User,
  { text }: CallableRequest<typeof findUsersContract>,
): Promise<CallableResponse<typeof findUsersContract>> {
  const { data: email } = emailSchema.safeParse(text);
  if (email) {
    const user = await findUserByEmail(context, email);
    return { userIds: user ? [user.id] : [] };
  }

  const uidLists = await Promise.all(
    listCaseVariants(text).map((prefix) => findUidsByNamePrefix(context.db, prefix)),
  );
  return { userIds: uidLists.flat() };
}
