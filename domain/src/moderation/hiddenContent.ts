import { z } from 'zod';
import { epochMsSchema } from '../fields/timestamps';
import { contentSnapshotSchema } from './contentSnapshot';

/** `hiddenContent/{targetKey}`. For a reply or a note it holds the only copy of the text. */
export const hiddenContentSchema = z.object({
  content: contentSnapshotSchema,
  /** True when reinstating the author restores it. */
  isFromSuspension: z.boolean(),
  hiddenAt: epochMsSchema,
});
export type HiddenContent = z.infer<typeof hiddenContentSchema>;
