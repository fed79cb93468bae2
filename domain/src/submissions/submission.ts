import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';

/** The fields that every queued request carries beside its content. */
export const submissionSchema = z.object({
  /** Made by the client, so that the server can recognize a resend. */
  submissionId: documentIdSchema,
  /** The author. The server refuses the request under any other account's token. */
  expectedUid: documentIdSchema,
  rinkId: documentIdSchema,
  /** When the user submitted the form, on the phone's clock. */
  filedAt: epochMsSchema,
  /** When this attempt left the phone, on the phone's clock. */
  sentAt: epochMsSchema,
});
export type Submission = z.infer<typeof submissionSchema>;

export type SubmissionKind = 'report' | 'review';

/** Returns `filedAt` on the server's clock. The phone clock's offset cancels in the difference. */
export function getObservedAt(
  { filedAt, sentAt }: Pick<Submission, 'filedAt' | 'sentAt'>,
  serverNow: number,
): number {
  const queuedDurationMs = Math.max(0, sentAt - filedAt);
  return Math.max(0, serverNow - queuedDurationMs);
}
