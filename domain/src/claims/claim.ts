import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { decisionSchema } from '../moderation/decision';

/**
 * `claims/{rinkId}_{userId}`: a user's latest claim on a rink. The claimant can read it, so the
 * hash of the e-mailed code is kept in `emailCodes` instead.
 */
export const claimSchema = z.object({
  id: z.string(),
  rinkId: documentIdSchema,
  rinkName: z.string(),
  userId: documentIdSchema,
  roleStatement: z.string(),
  businessEmail: z.string(),
  /** 'verified' means that the address is confirmed and the claim awaits a moderator. */
  status: z.enum(['code_sent', 'verified', 'approved', 'rejected']),
  /** The rink has another manager, so an approval transfers it. */
  isContested: z.boolean(),
  ...decisionSchema.shape,
  createdAt: epochMsSchema,
});
export type Claim = z.infer<typeof claimSchema>;

export function getClaimId(rinkId: string, userId: string): string {
  return `${rinkId}_${userId}`;
}
