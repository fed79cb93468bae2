import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';

/** `managers/{rinkId}`. Keying by rink makes a second manager impossible. */
export const rinkManagerSchema = z.object({
  rinkId: documentIdSchema,
  userId: documentIdSchema,
  createdAt: epochMsSchema,
});
export type RinkManager = z.infer<typeof rinkManagerSchema>;
