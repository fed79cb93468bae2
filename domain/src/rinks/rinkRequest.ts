import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { decisionSchema } from '../moderation/decision';

/**
 * `rinkRequests/{rinkId}`: a user's request to list a new rink. It is separate from the rink so
 * that its creator can still read the decision after a rejected rink is deleted.
 */
export const rinkRequestSchema = z.object({
  rinkId: documentIdSchema,
  rinkName: z.string(),
  userId: documentIdSchema,
  status: z.enum(['pending', 'approved', 'rejected']),
  ...decisionSchema.shape,
  createdAt: epochMsSchema,
});
export type RinkRequest = z.infer<typeof rinkRequestSchema>;
