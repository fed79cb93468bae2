import { z } from 'zod';
import type { User } from '../accounts/user';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';

export const REFERRAL_CODE_LENGTH = 6;

/** A referral code as a person types it, in any letter case. An empty string means none. */
export const optionalReferralCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([A-Z0-9]{6})?$/, 'A referral code has 6 letters and numbers.');

/** Returns the code in a link's `text`, or null when it is missing or malformed. */
export function parseReferralCode(text: string | undefined): string | null {
  return optionalReferralCodeSchema.safeParse(text).data || null;
}

/** `referrals/{refereeId}`. Keying by referee makes a second referral impossible. */
export const referralSchema = z.object({
  id: documentIdSchema,
  referrerId: documentIdSchema,
  refereeId: documentIdSchema,
  refereeName: z.string(),
  status: z.enum(['pending', 'rewarded']),
  createdAt: epochMsSchema,
});
export type Referral = z.infer<typeof referralSchema>;

export function buildPendingReferral(referrerId: string, referee: User): Referral {
  return {
    id: referee.id,
    referrerId,
    refereeId: referee.id,
    refereeName: referee.displayName,
    status: 'pending',
    createdAt: referee.createdAt,
  };
}
