import { atom } from 'jotai';
import type { QueuedSubmission } from '@/lib/offline/queuedSubmission';
import type { SubmissionQueue } from '@/lib/offline/submissionQueue';

/** The signed-in user's queue, or null for a guest. */
export const submissionQueueAtom = atom<SubmissionQueue | null>(null);

/** The content of that queue, oldest first. */
export const queuedSubmissionsAtom = atom<QueuedSubmission[]>([]);
