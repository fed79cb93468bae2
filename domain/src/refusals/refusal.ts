import { z } from 'zod';
import { ACCOUNT_REFUSALS } from '../accounts/accountRefusals';
import { CLAIM_REFUSALS } from '../claims/claimRefusals';
import { FREE_AGENCY_REFUSALS } from '../free-agency/freeAgencyRefusals';
import { MANAGER_REFUSALS } from '../managers/managerRefusals';
import { MODERATION_REFUSALS } from '../moderation/moderationRefusals';
import { OPENING_REFUSALS } from '../openings/openingRefusals';
import { RINK_REFUSALS } from '../rinks/rinkRefusals';
import { SCHEDULE_REFUSALS } from '../schedules/scheduleRefusals';
import { SUBMISSION_REFUSALS } from '../submissions/submissionRefusals';
import { COMMON_REFUSALS } from './commonRefusals';
import { type RefusalMessages, refusalParamsSchema } from './refusalParams';
import { UnconfirmedWriteError } from './unconfirmedWriteError';

const REFUSAL_MESSAGES = {
  ...ACCOUNT_REFUSALS,
  ...CLAIM_REFUSALS,
  ...COMMON_REFUSALS,
  ...FREE_AGENCY_REFUSALS,
  ...MANAGER_REFUSALS,
  ...MODERATION_REFUSALS,
  ...OPENING_REFUSALS,
  ...RINK_REFUSALS,
  ...SCHEDULE_REFUSALS,
  ...SUBMISSION_REFUSALS,
};

export type RefusalCode = keyof typeof REFUSAL_MESSAGES;

const refusalSchema = refusalParamsSchema.extend({
  errorCode: z.enum(Object.keys(REFUSAL_MESSAGES) as RefusalCode[]),
});
export type Refusal = z.infer<typeof refusalSchema>;

const refusalErrorSchema = z.object({ details: refusalSchema });

/**
 * Returns the refusal that `error` carries. Returns null for anything else, such as a lost
 * connection or a server crash, after which the request may or may not have been applied.
 */
export function getRefusal(error: unknown): Refusal | null {
  return refusalErrorSchema.safeParse(error).data?.details ?? null;
}

export function getRefusalMessage(refusal: Refusal): string {
  const message: RefusalMessages[string] = REFUSAL_MESSAGES[refusal.errorCode];
  return typeof message === 'string' ? message : message(refusal);
}

/** Returns the text to show the user for any failed request. */
export function getErrorMessage(error: unknown): string {
  const refusal = getRefusal(error);
  if (refusal) return getRefusalMessage(refusal);
  if (error instanceof UnconfirmedWriteError) {
    return "We lost the connection, so that may not have been saved. Check when you're back online.";
  }
  return "We couldn't reach Fresh Sheet. Check your connection and try again.";
}
