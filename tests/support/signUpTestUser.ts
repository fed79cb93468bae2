import { signUp } from '@fresh-sheet/functions/accounts/signUp';
import { createSignUpTicket } from '@fresh-sheet/functions/accounts/signUpTicket';
import { requireActiveUser } from '@fresh-sheet/functions/core/authorization';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { createUniqueEmail } from './emailCodes';
import type { TestUser } from './testUsers';

/** Unlike `createTestUser`, this runs the handler, and so writes all that a real sign-up does. */
export async function signUpTestUser(
  context: ServerContext,
  displayName: string,
  referralCode?: string,
): Promise<TestUser> {
  const email = createUniqueEmail();
  const signUpTicket = createSignUpTicket(context, email);
  const guest = { uid: null, ipAddress: '192.0.2.8' };
  await signUp(context, guest, { signUpTicket, displayName, referralCode, hasAcceptedTerms: true });
  const { uid } = await context.auth.getUserByEmail(email);
  return { ...(await requireActiveUser(context.db, uid)), email };
}
