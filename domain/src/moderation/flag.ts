import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { targetSnapshotSchema } from './contentSnapshot';

export const contentFlagReasonSchema = z.enum([
  'abusive',
  'spam',
  'misleading',
  'private_information',
  'other',
]);
export type ContentFlagReason = z.infer<typeof contentFlagReasonSchema>;

export const rinkFlagReasonSchema = z.enum(
  ['wrong_details', 'closed_permanently', 'duplicate'],
  "Choose what's wrong.",
);
export type RinkFlagReason = z.infer<typeof rinkFlagReasonSchema>;

export const FLAG_REASON_LABELS: Record<ContentFlagReason | RinkFlagReason, string> = {
  abusive: 'Abusive or offensive',
  spam: 'Spam or a scam',
  misleading: 'False or misleading',
  private_information: 'Shares private details',
  other: 'Something else',
  wrong_details: 'Wrong details',
  closed_permanently: 'Closed for good',
  duplicate: 'Duplicate',
};

/** `contentFlags/{keyed hash of target and reporter}`. It is deleted once a moderator has acted. */
export const flagSchema = z.object({
  id: z.string(),
  targetKey: z.string(),
  /** The target when it was flagged, so that a later edit cannot remove the evidence. */
  content: targetSnapshotSchema,
  /** Null once the reporter's account is deleted. */
  reporterId: documentIdSchema.nullable(),
  reason: z.union([contentFlagReasonSchema, rinkFlagReasonSchema]),
  details: z.string().nullable(),
  createdAt: epochMsSchema,
});
export type Flag = z.infer<typeof flagSchema>;
