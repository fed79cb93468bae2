import type {
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@fresh-sheet/domain/accounts/accountContracts';
import type { CallableRequest, CallableResponse } from '@fresh-sheet/domain/callableContract';
import type { PublicCaller } from '../core/callables';
import type { ServerContext } from '../core/serverContext';
import { issueEmailCode } from '../email-codes/issueEmailCode';
import { verifyEmailCode } from '../email-codes/verifyEmailCode';
import { finishAccountDeletion } from './accountDeletion';
import { findUserByEmail } from './findAccount';
import { createSignUpTicket } from './signUpTicket';

/** It looks up no account, so neither its reply nor its timing shows whether one exists. */
export async function requestSignInCode(
  context: ServerContext,
  caller: PublicCaller,
  { email }: CallableRequest<typeof requestSignInCodeContract>,
): Promise<null> {
  await issueEmailCode(context, { purpose: 'sign_in', email }, { requesterId: caller.ipAddress });
  return null;
}

/** A suspended user may sign in, to see that they are suspended or to delete their account. */
export async function verifySignInCode(
  context: ServerContext,
  _caller: PublicCaller,
  { email, code, clientNonce }: CallableRequest<typeof verifySignInCodeContract>,
): Promise<CallableResponse<typeof verifySignInCodeContract>> {
  await verifyEmailCode(context, { purpose: 'sign_in', email }, code, clientNonce);

  const user = await findUserByEmail(context, email);
  if (user?.status === 'deleting') {
    await finishAccountDeletion(context, user.id);
  } else if (user) {
    return { status: 'signed_in', customToken: await context.auth.createCustomToken(user.id) };
  }
  return { status: 'sign_up_required', signUpTicket: createSignUpTicket(context, email) };
}
