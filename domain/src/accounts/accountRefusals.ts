import { formatRetryDelay, type RefusalMessages } from '../refusals/refusalParams';
import { formatCount } from '../text/countFormat';

export const ACCOUNT_REFUSALS = {
  code_incorrect: ({ remainingAttemptCount }): string =>
    `That code isn't right. You have ${formatCount(remainingAttemptCount ?? 0, 'try', 'tries')} left.`,
  code_expired: 'That code has expired or was already used. Send a new one.',
  code_attempts_exceeded: 'Too many wrong tries. Send a new code.',
  too_many_codes: (params): string =>
    `Too many codes were requested. Try again in ${formatRetryDelay(params)}.`,
  mail_unavailable: "We couldn't send the e-mail just now. Check the address and try again.",
  sign_up_expired: 'Your code has timed out. Confirm your e-mail again to finish.',
  referral_code_unknown: "We don't know that code. Check it, or leave it blank.",
  referral_self: "You can't use your own code. Leave it blank to continue.",
  referral_not_new: 'Referral codes are for first-time members. Leave it blank to continue.',
} satisfies RefusalMessages;
