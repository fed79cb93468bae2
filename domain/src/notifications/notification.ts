import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';

export const notificationKindSchema = z.enum([
  'ice_report',
  'schedule_change',
  'event_reminder',
  'opening_match',
  'opening_offer',
  'game_update',
  'direct_message',
  'listing_expiry',
  'review_reply',
  'request_decision',
  'manager_review',
  'manager_favorite',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** `notifications/{id}`: one inbox entry. Its owner may only set `isRead`. */
export const inboxEntrySchema = z.object({
  id: documentIdSchema,
  userId: documentIdSchema,
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  /** The deep-link path that a tap opens, such as "rinks/r42/reports". */
  path: z.string(),
  /** The user whose action caused it. Blocks and account deletion match on this. */
  actorId: documentIdSchema.nullable(),
  isRead: z.boolean(),
  createdAt: epochMsSchema,
  pushedAt: epochMsSchema.nullable(),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;
