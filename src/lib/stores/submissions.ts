import { documentIdSchema } from '@fresh-sheet/domain/fields/documentId';
import { atom } from 'jotai';
import { z } from 'zod';
import type { QueuedSubmission } from '@/lib/offline/queuedSubmission';
import type { SubmissionQueue } from '@/lib/offline/submissionQueue';
import { createStoredAtom } from './storedAtom';

/** The signed-in user's queue, or null for a guest. */
export const submissionQueueAtom = atom<SubmissionQueue | null>(null);

/** The content of that queue, oldest first. */
export const queuedSubmissionsAtom = atom<QueuedSubmission[]>([]);

/**
 * The reports lately posted from this phone, at the server's time. A cooldown outlasts both a
 * restart and the deletion of its report.
 */
export const postedReportsAtom = createStoredAtom(
  'postedReports',
  z.array(z.object({ rinkId: documentIdSchema, observedAt: z.number() })),
  [],
);
