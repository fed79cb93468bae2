import type { SignUpTicket } from '@fresh-sheet/domain/accounts/accountContracts';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { isSameHash } from '../core/isSameHash';
import { createKeyedHash } from '../core/keyedHash';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';

/** Long enough to read the terms and to ask a friend for their referral code. */
const TICKET_LIFETIME_MS = 30 * MINUTE_MS;

function signTicket(context: ServerContext, email: string, expiresAt: number): string {
  return createKeyedHash(context, 'signUpTicket', email, String(expiresAt));
}

export function createSignUpTicket(context: ServerContext, email: string): SignUpTicket {
  const expiresAt = context.clock.now() + TICKET_LIFETIME_MS;
  return { email, expiresAt, signature: signTicket(context, email, expiresAt) };
}

export function verifySignUpTicket(
  context: ServerContext,
  { email, expiresAt, signature }: SignUpTicket,
): void {
  const isAuthentic = isSameHash(signature, signTicket(context, email, expiresAt));
  if (isAuthentic && context.clock.now() < expiresAt) return;
  throw new RefusalError('sign_up_expired', 'signUpTicket has expired or has a wrong signature');
}
