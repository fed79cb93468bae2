import { randomInt } from 'node:crypto';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '@fresh-sheet/domain/accounts/emailCode';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import * as logger from 'firebase-functions/logger';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { buildCodeMessage } from './codeMessage';
import { reserveSend } from './sendLimits';
import { type EmailCodeTarget, getEmailCodeReference, hashEmailCode } from './storedEmailCode';

interface IssueOptions {
  /** The caller's uid, or a guest's IP address. Only its keyed hash is stored. */
  requesterId: string;
  /** The rink that a claim's message names. */
  rinkName?: string;
}

/**
 * E-mails a new code for `target`, which replaces any earlier one. When the e-mail cannot be sent,
 * the earlier code stays valid and the attempt counts against no limit.
 */
export async function issueEmailCode(
  context: ServerContext,
  target: EmailCodeTarget,
  { requesterId, rinkName }: IssueOptions,
): Promise<void> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const refundSend = await reserveSend(context, target.email, requesterId);

  try {
    await context.mailer.send(buildCodeMessage(target, code, rinkName));
  } catch (error) {
    logger.error(`mailer.send failed for purpose "${target.purpose}"`, error);
    await refundSend();
    throw new RefusalError('mail_unavailable', 'the SMTP server did not accept the message');
  }

  const expiresAt = context.clock.now() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS;
  await getEmailCodeReference(context, target).set({
    codeHash: hashEmailCode(context, target, code),
    attemptCount: 0,
    expiresAt,
    deleteAt: new Date(expiresAt),
  });
}
