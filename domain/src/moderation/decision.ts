import { z } from 'zod';
import { epochMsSchema } from '../fields/timestamps';

/** A moderator's answer to a request. Both fields are null until there is one. */
export const decisionSchema = z.object({
  decidedAt: epochMsSchema.nullable(),
  /** Shown to the user who made the request. Null after an approval. */
  rejectionReason: z.string().nullable(),
});
