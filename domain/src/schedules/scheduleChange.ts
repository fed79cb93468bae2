import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { localDateSchema } from '../time/localDate';
import { sessionTypeSchema } from './sessionType';

/**
 * `scheduleChanges/{id}`: the outbox from which followers are notified. An operation that changes
 * a schedule writes exactly one, in the same transaction.
 */
export const scheduleChangeSchema = z.object({
  id: documentIdSchema,
  rinkId: documentIdSchema,
  rinkName: z.string(),
  /** The manager who made the change. Null for an operator's import. */
  actorId: documentIdSchema.nullable(),
  /** What followers read: "Open skate on Sat, Jan 9 at 1:00 PM is cancelled." */
  summary: z.string(),
  sessionTypes: z.array(sessionTypeSchema),
  isCancellation: z.boolean(),
  /** The day that the notification opens. Null or a past date opens today. */
  date: localDateSchema.nullable().default(null),
  createdAt: epochMsSchema,
});
export type ScheduleChange = z.infer<typeof scheduleChangeSchema>;
